import type {
  Browser,
  BrowserContextOptions,
  FrameLocator,
  Locator,
  Page,
} from 'playwright-core';

const FIRST_BUNDLE_MS = 300_000;

/** Someone at the preview with a mouse, for the browser tests, the screenshots and the benchmark. */
export class PreviewUser {
  readonly page: Page;
  readonly phone: FrameLocator;
  /** Warnings and errors from the browser's console. */
  readonly complaints: string[] = [];

  private constructor(page: Page) {
    this.page = page;
    this.phone = page.frameLocator('iframe');
    page.on('pageerror', error => this.complaints.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        this.complaints.push(message.text());
      }
    });
  }

  /** A fresh install, with the sample orders switched off. */
  static async open(
    browser: Browser,
    url: string,
    options: BrowserContextOptions = {},
  ): Promise<PreviewUser> {
    const context = await browser.newContext({
      viewport: {width: 900, height: 900},
      locale: 'en-GB',
      ...options,
    });
    const user = new PreviewUser(await context.newPage());
    await user.page.goto(url, {timeout: FIRST_BUNDLE_MS});
    await user.page.getByLabel('Keep orders coming').uncheck();
    return user;
  }

  text(text: string | RegExp): Locator {
    return this.phone.getByText(text).filter({visible: true}).first();
  }

  sees(text: string | RegExp): Promise<void> {
    return this.text(text).waitFor();
  }

  /** The last match, which is the one in a sheet when a sheet is open. */
  tap(
    name: string | RegExp,
    role: 'button' | 'radio' | 'checkbox' | 'switch' = 'button',
  ): Promise<void> {
    return this.phone.getByRole(role, {name, exact: true}).last().click();
  }

  type(name: string, text: string): Promise<void> {
    return this.phone.getByRole('textbox', {name, exact: true}).fill(text);
  }

  inPanel(name: string): Promise<void> {
    return this.page.getByRole('button', {name}).first().click();
  }

  decide(
    email: string,
    decision: 'Approve' | 'Reject' | 'Suspend',
  ): Promise<void> {
    return this.page
      .getByRole('group', {name: email})
      .getByRole('button', {name: decision})
      .click();
  }

  /** Asks for a code and reads it from the panel. Each email works once for each preview. */
  async requestCode(email: string): Promise<string> {
    await this.type('Email', email);
    await this.tap('Send code');
    const mail = await this.page
      .getByText(new RegExp(`To ${email}: \\d{6}`))
      .innerText();
    return /: (\d{6})/.exec(mail)?.[1] ?? '';
  }

  async signIn(email: string): Promise<void> {
    await this.type('6-digit code', await this.requestCode(email));
    await this.tap('Sign in');
  }

  async fillInOnboarding(): Promise<void> {
    await this.type('Full name', 'Alex Moreau');
    await this.type('Phone', '020 7946 0000');
    await this.type('Plate', 'LD26 WBL');
    await this.type('Make and model', 'Renault Clio');
    await this.type('Capacity in kg', '300');
    await this.tap('Camera');
    await this.phone.getByRole('img', {name: 'Licence photo'}).waitFor();
  }

  async goOnlineFirstTime(): Promise<void> {
    await this.tap('Online', 'switch');
    await this.tap('Continue');
    await this.tap('Dismiss');
    await this.sees('No orders nearby yet');
  }

  /** Presses near the left of the target and moves by these offsets. The caller lets go. */
  async drag(
    target: Locator,
    offsets: {x: number; y: number}[],
  ): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const {x, y, height} = (await target.boundingBox()) ?? {
      x: 0,
      y: 0,
      height: 0,
    };
    const start = {x: x + 24, y: y + height / 2};
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    for (const offset of offsets) {
      await this.page.mouse.move(start.x + offset.x, start.y + offset.y, {
        steps: 2,
      });
    }
  }

  pullOfferRight(): Promise<void> {
    return this.drag(
      this.text(/away · \d+\smin/),
      [20, 60, 100, 150].map(x => ({x, y: 0})),
    );
  }

  letGo(): Promise<void> {
    return this.page.mouse.up();
  }

  async drawSignature(): Promise<void> {
    const wave = Array.from({length: 40}, (_point, step) => ({
      x: step * 6,
      y: Math.sin(step * 0.8) * (50 - step),
    }));
    await this.drag(this.phone.getByRole('img', {name: 'Signing area'}), wave);
    await this.letGo();
  }
}

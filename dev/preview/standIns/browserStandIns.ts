import type {
  KeyValueStorage,
  Locale,
  PhotoPicker,
  PixelSize,
  ViewCapture,
} from '@/shared/services';

export const localStorageDisk: KeyValueStorage = {
  keys: async () => Object.keys(localStorage),
  get: async key => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};

export const locale: Locale = {
  languageTags: () => navigator.languages.map(tag => tag.replace(/@.*/, '')),
  country: () =>
    new Intl.Locale(locale.languageTags()[0] ?? 'en').maximize().region ?? '',
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

async function drawAsPng(
  imageUrls: string[],
  {width, height}: PixelSize,
): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  for (const src of imageUrls) {
    const image = Object.assign(new Image(), {src});
    await image.decode();
    context.drawImage(image, 0, 0, width, height);
  }
  return canvas.toDataURL('image/png');
}

function svgUrl(svg: SVGSVGElement): string {
  const copy = svg.cloneNode(true) as SVGSVGElement;
  copy.setAttribute('width', String(svg.clientWidth));
  copy.setAttribute('height', String(svg.clientHeight));
  return `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
}

export const viewCapture: ViewCapture = {
  async capturePng(view, size) {
    const layers = (view as unknown as HTMLElement).querySelectorAll('svg');
    return (await drawAsPng([...layers].map(svgUrl), size)).replace(/^.*,/, '');
  },
};

/** Camera and library both give the sample licence. */
export const photoPicker: PhotoPicker = {
  async pick() {
    const uri = '/licence.png';
    const blob = await (await fetch(uri)).blob();
    return {
      outcome: 'picked',
      photo: {uri, appendTo: (form, field) => form.append(field, blob)},
    };
  },
};

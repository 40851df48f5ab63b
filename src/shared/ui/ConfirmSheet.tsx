import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from './Button';
import {Fill, Inline} from './layout';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface Props extends SheetProps {
  consequence: string;
  confirm: ButtonProps;
}

export function ConfirmSheet({
  consequence,
  confirm,
  children,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text variant="caption">{consequence}</Text>
      {children}
      <Inline>
        <Fill>
          <Button
            variant="plain"
            label={t('common.back')}
            onPress={sheet.onClose}
          />
        </Fill>
        <Fill>
          <Button {...confirm} />
        </Fill>
      </Inline>
    </Sheet>
  );
}

import {haversineM, type Point} from '@waybill/contract';
import {useTranslation} from 'react-i18next';
import {dotted, useFormat} from '@/shared/i18n/format';
import {useFix} from '../model/position';

/** A caption that ends in the live distance. It is its own component so that a fix re-renders nothing else. */
export function DistanceTo({
  point,
  after,
}: {
  point: Point;
  after: string;
}): string {
  const {t} = useTranslation();
  const format = useFormat();
  const fix = useFix();
  return dotted(
    after,
    fix && t('units.away', {distance: format.distance(haversineM(fix, point))}),
  );
}

import { useMemo, useState } from 'react';
import { createDrawerUrl } from '#domain/drawer-links';
import { useServices } from '../../common/services-context.js';
import { useLocalValue } from '../../store/hooks.js';
import { getLabelFormat, LABEL_FORMATS } from './label-formats.js';
import { ZERO_OFFSET } from './label-layout.js';

/** Each format has its own offset, because sheets and rolls use different printers. */
export function usePrinterOffset(formatId) {
  return useLocalValue(`printerOffset:${formatId}`, ZERO_OFFSET);
}

/** Holds the user's choices. `job` is the options of `layOutLabels` and `createLabelPdf`. */
export function useLabelJob(organizer, initialDrawerId) {
  const { config, locale } = useServices();
  const [formatId, setFormatId] = useLocalValue(
    'labelFormatId',
    LABEL_FORMATS[0].id,
  );
  const [offsetMm] = usePrinterOffset(formatId);
  const [startIndex, setStartIndex] = useState(0);
  const [drawerIds, setDrawerIds] = useState(() =>
    initialDrawerId ? [initialDrawerId] : organizer.drawers.map(({ id }) => id),
  );

  const selectedDrawers = useMemo(
    () => organizer.drawers.filter(({ id }) => drawerIds.includes(id)),
    [organizer.drawers, drawerIds],
  );
  const job = useMemo(
    () => ({
      formatId,
      startIndex,
      offsetMm,
      region: locale.getRegion(),
      labels: selectedDrawers.map(drawer => ({
        url: createDrawerUrl(config.linkHost, drawer.qrCode),
        drawerLabel: drawer.label,
        drawerAddress: drawer.address,
        organizerName: organizer.name,
        colSpan: drawer.colSpan,
      })),
    }),
    [
      config,
      formatId,
      locale,
      offsetMm,
      organizer.name,
      selectedDrawers,
      startIndex,
    ],
  );

  function selectFormat(nextFormatId) {
    if (nextFormatId !== formatId) {
      setStartIndex(0);
      setFormatId(nextFormatId);
    }
  }

  return {
    job,
    format: getLabelFormat(formatId),
    selectedDrawers,
    selectFormat,
    setDrawerIds,
    setStartIndex,
  };
}

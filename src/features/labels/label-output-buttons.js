import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ErrorBanner } from '../../common/banner.js';
import { Button, ButtonRow } from '../../common/button.js';
import { ProgressBar } from '../../common/progress-bar.js';
import { useServices } from '../../common/services-context.js';
import { getLabelFormat, getPageSize } from './label-formats.js';
import { createLabelPdf } from './label-pdf.js';

const ERROR_MESSAGES = {
  print: 'The labels couldn’t be printed. Try again, or share the PDF.',
  share: 'The PDF couldn’t be shared. Try again.',
};

/** Returns a mutation whose variable is the destination: 'print' or 'share'. */
function useLabelOutput({ job, fontBytes, fileName }) {
  const navigation = useNavigation();
  const { labelFont, printer, share } = useServices();
  const [progress, setProgress] = useState(null);

  // The timer ends the current task, so that the progress bar renders.
  function reportProgress(fraction) {
    setProgress(fraction);
    return new Promise(resolve => setTimeout(resolve));
  }

  async function sendPdf(destination) {
    const bytes = await createLabelPdf({
      ...job,
      fontBytes,
      renderTextImage: labelFont.renderTextImage,
      onProgress: reportProgress,
    }).finally(() => setProgress(null));

    // The user may have left the screen during a long job.
    if (!navigation.isFocused()) {
      return;
    }
    if (destination === 'share') {
      await share.shareFile({ fileName, mimeType: 'application/pdf', bytes });
    } else {
      const page = getPageSize(getLabelFormat(job.formatId), job.region);
      const isLandscape = page.width > page.height;
      await printer.printPdf({ fileName, bytes, isLandscape });
    }
  }

  return { ...useMutation({ mutationFn: sendPdf }), progress };
}

export function LabelOutputButtons({ job, fontBytes, fileName }) {
  const output = useLabelOutput({ job, fontBytes, fileName });
  const isReady = Boolean(fontBytes) && job.labels.length > 0;

  function getButtonProps(destination) {
    const isLoading = output.isPending && output.variables === destination;
    return {
      isLoading,
      isDisabled: !isReady || (output.isPending && !isLoading),
      onPress: () => output.mutate(destination),
    };
  }

  return (
    <>
      {output.progress !== null && (
        <ProgressBar progress={output.progress} label="Preparing labels" />
      )}
      {output.isError && (
        <ErrorBanner message={ERROR_MESSAGES[output.variables]} />
      )}
      <ButtonRow>
        <Button
          label="Share PDF"
          icon="share-variant-outline"
          variant="secondary"
          {...getButtonProps('share')}
        />
        <Button
          label="Print"
          icon="printer-outline"
          {...getButtonProps('print')}
        />
      </ButtonRow>
    </>
  );
}

import { formatCsv, formatCsvFileName, type ExportTable } from '@cricket/core/export/csv';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useServices } from '../../services/Services';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';

interface ExportButtonProps {
  label: string;
  createTable: () => ExportTable;
}

/** A header button that offers a table as a CSV file through the share sheet. */
export function ExportButton({ label, createTable }: ExportButtonProps): ReactNode {
  const { shareSheet } = useServices();
  const share = useMutation({
    mutationFn: () => {
      const table = createTable();
      return shareSheet.shareFile({
        fileName: formatCsvFileName(table.title),
        mimeType: 'text/csv',
        text: formatCsv(table),
      });
    },
  });
  return (
    <>
      <IconButton icon={Share} label={label} onPress={share.mutate} />
      {share.isError && (
        <Sheet title="Export failed" onClose={share.reset}>
          <ErrorText message="The file couldn’t be shared. Check that this phone has free storage, then try again." />
        </Sheet>
      )}
    </>
  );
}

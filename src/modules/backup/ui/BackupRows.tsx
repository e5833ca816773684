import { useState } from 'react';

import { ListGroup, ListRow } from '@/components/ListRow';

import { ExportSheet } from './ExportSheet';
import { ImportSheet } from './ImportSheet';
import { useBackupPicker } from './useBackupPicker';

export function BackupRows() {
  const [isExporting, setIsExporting] = useState(false);
  const { pickResult, openPicker, clearPickResult } = useBackupPicker();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="share-outline"
          tone="blue"
          title="Export a backup"
          subtitle="Save or share your progress"
          onPress={() => setIsExporting(true)}
        />
        <ListRow
          icon="download-outline"
          tone="violet"
          title="Import a backup"
          subtitle="Restore progress from a file"
          onPress={openPicker}
        />
      </ListGroup>
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
      {pickResult && (
        <ImportSheet
          pickResult={pickResult}
          onClose={clearPickResult}
          onImported={clearPickResult}
        />
      )}
    </>
  );
}

import { isEditable } from '@craftsman/domain/documents/document-status';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../ui/theme';
import { RouteRecord } from '../common/route-record';
import { DocumentPreview } from '../export/document-preview';
import { DocumentEditor } from './editor/document-editor';
import { DocumentView } from './view/document-view';

/** A draft opens in the editor. A sent quote does so on request only, to prevent stray edits. */
export function DocumentScreen(): ReactNode {
  const { hasPreviewPane } = useTheme();
  const styles = useStyles();
  const { mode } = useLocalSearchParams<{ mode?: 'edit' }>();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <RouteRecord collection="documents">
      {(document) => {
        const showsEditor =
          isEditable(document) && (document.status === 'draft' || mode === 'edit');
        return (
          <View style={styles.panes}>
            {showsEditor ? (
              <DocumentEditor storedDraft={document} onTypingChange={setIsTyping} />
            ) : (
              <DocumentView document={document} />
            )}
            {hasPreviewPane && (
              <View style={[styles.previewPane, showsEditor && styles.besideEditor]}>
                <DocumentPreview documentId={document.id} isPaused={showsEditor && isTyping} />
              </View>
            )}
          </View>
        );
      }}
    </RouteRecord>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  previewPane: { width: '44%', borderStartWidth: 1, borderColor: colors.divider },
  besideEditor: { width: '30%' },
}));

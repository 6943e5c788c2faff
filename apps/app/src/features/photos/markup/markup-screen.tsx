import {
  MARKUP_COLORS,
  parseMarkup,
  serializeMarkup,
  type MarkupShape,
} from '@craftsman/domain/photos/markup';
import type { Photo } from '@craftsman/domain/records/photo';
import { useNavigation } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { updatePhoto } from '../../../data/photos/photos';
import { Button } from '../../../ui/button';
import { ButtonBar } from '../../../ui/button-bar';
import { useLocalization } from '../../../ui/localization';
import { goBack } from '../../../ui/navigation/go-back';
import { Screen } from '../../../ui/screen';
import { RouteRecord } from '../../common/route-record';
import { SaveProblemsBanner } from '../../forms/save-problems-banner';
import { useAutosave } from '../../forms/use-autosave';
import { MarkupCanvas } from './markup-canvas';
import { MarkupToolbar, type ToolSettings } from './markup-toolbar';

function MarkupEditor({ storedPhoto }: { storedPhoto: Photo }): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const autosave = useAutosave('photos', storedPhoto, updatePhoto);
  const { record: photo, editRecord } = autosave;
  const shapes = useMemo(() => parseMarkup(photo.markupJson), [photo.markupJson]);
  const [settings, setSettings] = useState<ToolSettings>({
    tool: 'arrow',
    color: MARKUP_COLORS.red,
  });
  // Undo continues into the shapes of earlier sessions, from the last to the first.
  const [undoStack, setUndoStack] = useState(() =>
    shapes.map((shape, index) => shapes.slice(0, index)),
  );
  const backHref = `/photos/${photo.id}`;

  // On iOS, a stroke to the right would otherwise start the back gesture.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function changeShapes(nextShapes: MarkupShape[]): void {
    setUndoStack([...undoStack, shapes]);
    editRecord({ markupJson: serializeMarkup(nextShapes) });
  }

  function undoChange(): void {
    setUndoStack(undoStack.slice(0, -1));
    editRecord({ markupJson: serializeMarkup(undoStack.at(-1) ?? []) });
  }

  const footer = (
    <>
      <SaveProblemsBanner {...autosave} />
      <MarkupToolbar value={settings} onChange={setSettings} />
      <ButtonBar>
        <Button
          icon={Undo2}
          label={t('common.undo')}
          disabled={undoStack.length === 0}
          onPress={undoChange}
        />
        <Button variant="primary" label={t('common.done')} onPress={() => goBack(backHref)} />
      </ButtonBar>
    </>
  );

  return (
    <Screen
      title={t('photos.markUp')}
      subtitle={t(`photos.tools.${settings.tool}`)}
      backHref={backHref}
      scrolls={false}
      footer={footer}
    >
      <MarkupCanvas photo={photo} shapes={shapes} settings={settings} onChange={changeShapes} />
    </Screen>
  );
}

export function MarkupScreen(): ReactNode {
  return (
    <RouteRecord collection="photos">{(photo) => <MarkupEditor storedPhoto={photo} />}</RouteRecord>
  );
}

import type { Project } from '@craftsman/domain/records/project';
import { useLocalSearchParams, useNavigation, type NativeStackNavigationProp } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { listPhotos } from '../../data/photos/photos';
import { usePagedQuery } from '../../data/store/use-query';
import { useRecord } from '../../data/store/use-record';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { useLocalization } from '../../ui/localization';
import { goBack } from '../../ui/navigation/go-back';
import { Screen } from '../../ui/screen';
import { NotFoundScreen } from '../common/not-found-screen';
import { PhotoGrid } from './photo-grid';
import { usePhotoImport } from './use-photo-import';

/** Runs `callback` once the screen has slid in. Only the phone's navigator has this transition. */
function useFirstTransitionEnd(callback: () => void): void {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
      unsubscribe();
      if (!data.closing) runCallback();
    });
    return unsubscribe;
  }, [navigation]);
}

function PhotoCapture({ project }: { project: Project }): ReactNode {
  const { t } = useLocalization();
  const photos = usePagedQuery(listPhotos, { projectId: project.id, status: 'all' });
  const { cameraAction, galleryAction, pickerElement } = usePhotoImport(project.id);
  const backHref = `/projects/${project.id}?tab=photos`;
  useFirstTransitionEnd(cameraAction.onPress);

  const footer = (
    <ButtonBar>
      <Button label={t('common.done')} onPress={() => goBack(backHref)} />
      <Button {...galleryAction} />
      <Button variant="primary" {...cameraAction} />
    </ButtonBar>
  );
  return (
    <Screen
      title={t('projects.tabs.photos')}
      subtitle={project.title}
      backHref={backHref}
      toolbar={pickerElement}
      footer={footer}
      scrolls={false}
    >
      <PhotoGrid photos={photos} />
    </Screen>
  );
}

/** The "+" menu's way to the camera. "Done" returns to the screen that the user came from. */
export function NewPhotoScreen(): ReactNode {
  const project = useRecord('projects', useLocalSearchParams<{ projectId?: string }>().projectId);
  if (project === undefined) return null;
  return project ? <PhotoCapture project={project} /> : <NotFoundScreen />;
}

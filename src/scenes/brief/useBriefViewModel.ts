import {useNavigation} from '@react-navigation/native';
import {useMemo, useRef, useState, type RefObject} from 'react';
import type {View} from 'react-native';
import {useExclusiveTask} from 'components/hooks/useExclusiveTask';
import {useToast} from 'components/Toast';
import type {SituationRecord} from 'domain/types';
import {formatBriefText} from 'formatters/brief';
import {getText} from 'i18n';
import {useServices} from 'services/context';
import {previewFirstCall, type ShotPreview} from 'simulation';
import type {Navigation} from '../routes';
import {createBriefImage} from './createBriefImage';

interface BriefViewModel {
  shot: ShotPreview | undefined;
  contentRef: RefObject<View | null>;
  isPreparingImage: boolean;
  isMenuOpen: boolean;
  shareWithImage: () => void;
  shareTextOnly: () => void;
  openMenu: () => void;
  closeMenu: () => void;
  goBack: () => void;
}

export function useBriefViewModel(record: SituationRecord): BriefViewModel {
  const navigation = useNavigation<Navigation>();
  const services = useServices();
  const showToast = useToast();
  const contentRef = useRef<View>(null);
  const [isPreparingImage, setIsPreparingImage] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const shot = useMemo(() => previewFirstCall(record), [record]);
  const formatText = (): string => formatBriefText(record, shot?.delivery);
  const runShare = useExclusiveTask(() =>
    showToast(getText('brief.shareFailed'), 'warning'),
  );

  async function shareWithImage(): Promise<void> {
    setIsPreparingImage(true);
    const imageUri =
      contentRef.current &&
      (await createBriefImage(services, contentRef.current));
    setIsPreparingImage(false);
    if (!navigation.isFocused()) {
      return;
    }

    if (imageUri === null) {
      await services.sharing.shareText(formatText());
      showToast(getText('brief.imageUnavailable'), 'warning');
    } else {
      await services.sharing.shareTextWithImage(formatText(), imageUri);
    }
  }

  return {
    shot,
    contentRef,
    isPreparingImage,
    isMenuOpen,
    shareWithImage: () => runShare(shareWithImage),
    shareTextOnly: () =>
      runShare(() => services.sharing.shareText(formatText())),
    openMenu: () => setIsMenuOpen(true),
    closeMenu: () => setIsMenuOpen(false),
    goBack: () => navigation.goBack(),
  };
}

import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {ActionMenu} from 'components/ActionMenu';
import {Button} from 'components/Button';
import {Footer} from 'components/Footer';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {BriefContent} from './BriefContent';
import {useBriefViewModel} from './useBriefViewModel';

export function BriefScene({record}: {record: SituationRecord}): ReactElement {
  const viewModel = useBriefViewModel(record);
  return (
    <Screen>
      <Header title={getText('brief.title')} onBack={viewModel.goBack}>
        <IconButton
          icon="dots-vertical"
          label={getText('common.menu')}
          onPress={viewModel.openMenu}
        />
      </Header>
      <ScrollView indicatorStyle="white">
        <BriefContent
          ref={viewModel.contentRef}
          record={record}
          shot={viewModel.shot}
        />
      </ScrollView>
      <Footer>
        <Button
          variant="primary"
          icon="share-variant"
          label={getText(
            viewModel.isPreparingImage ? 'brief.preparingImage' : 'brief.share',
          )}
          isBusy={viewModel.isPreparingImage}
          onPress={viewModel.shareWithImage}
        />
      </Footer>
      {viewModel.isMenuOpen && (
        <ActionMenu
          title={getText('brief.title')}
          items={[
            {
              icon: 'text-box-outline',
              label: getText('brief.shareTextOnly'),
              onPress: viewModel.shareTextOnly,
            },
          ]}
          onClose={viewModel.closeMenu}
        />
      )}
    </Screen>
  );
}

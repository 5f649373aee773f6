// What a crashed screen shows instead of a blank page. The root layout sets it for every screen.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../deviceParts.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from './Button.jsx';
import { Page, Screen } from './Screen.jsx';
import { EmptyState } from './States.jsx';

export function ScreenFailure({ error, retry }) {
  const { t } = useTexts();
  const { crashes } = useDevice();
  useEffect(() => void crashes.report(error), [crashes, error]);
  const home = () => {
    router.dismissTo('/classes');
    retry();
  };
  return (
    <Screen title="Caderneta" onBack={null}>
      <Page>
        <EmptyState icon="alert-circle-outline" title={t('common.crash.title')} text={t('common.crash.text')}>
          <Button label={t('common.retry')} onPress={retry} />
          <Button look="plain" label={t('common.toClasses')} onPress={home} />
        </EmptyState>
      </Page>
    </Screen>
  );
}

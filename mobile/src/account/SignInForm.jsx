// The username and password, with the reason beside them when they do not work.
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../auth.jsx';
import { useOnline } from '../data/useSync.js';
import { useTexts } from '../i18n/useTexts.js';
import { sizes, space } from '../theme.js';
import { Button, IconButton } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { TextField } from '../ui/Field.jsx';
import { Notice } from '../ui/Notice.jsx';
import { Text } from '../ui/Text.jsx';

export function SignInForm({ onSignedIn }) {
  const { t } = useTexts();
  const { signIn } = useSession();
  const online = useOnline();
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const [tried, setTried] = useState(false);
  const passwordField = useRef(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => signIn(username, password),
    onSuccess: () => onSignedIn?.(),
  });

  function submit() {
    setTried(true);
    if (username.trim() && password && !isPending) mutate();
  }

  const failure = error && t([`account.failure.${error.code}`, 'common.writeFailed']);
  const wrongPassword = error?.code === 'wrongPassword';
  // The offline notice already says why, and a second one would push the button off a small screen.
  const triedOffline = !online && error?.code === 'unreachable';
  return (
    <Card>
      {!online && (
        <Notice tone={triedOffline ? 'bad' : 'waiting'} icon="wifi-off" text={t('account.offline')} />
      )}
      <TextField
        label={t('account.username')}
        value={username}
        onChangeText={setUsername}
        error={tried && !username.trim() && t('account.usernameRequired')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current.focus()}
      />
      <TextField
        ref={passwordField}
        label={t('account.password')}
        value={password}
        onChangeText={setPassword}
        error={(tried && !password && t('account.passwordRequired')) || (wrongPassword && failure)}
        secureTextEntry={!revealed}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        contentStyle={styles.clearOfEye}
      >
        <View style={styles.eye}>
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="quiet"
            label={t(revealed ? 'account.hide' : 'account.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        </View>
      </TextField>
      {failure && !wrongPassword && !triedOffline ? <Notice tone="bad" text={failure} /> : null}
      <Button
        look="gold"
        label={t('account.signIn')}
        busy={isPending}
        onPress={submit}
        style={styles.submit}
      />
      <Text kind="small" style={styles.hint}>
        {t('account.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  clearOfEye: { paddingRight: sizes.target },
  eye: { position: 'absolute', top: 0, right: 0 },
  submit: { marginTop: space.xs },
  hint: { textAlign: 'center' },
});

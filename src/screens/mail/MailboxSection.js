import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card, Cluster } from '../../components/Card';
import { ErrorText } from '../../components/Field';
import { CheckMail } from '../../components/mail/CheckMail';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { changeSettings, getApp, useSetting } from '../../stores/app';
import { attempt, confirm, toast } from '../../stores/feedback';
import { useMailAccount } from '../../stores/replies';
import { MailboxForm } from './MailboxForm';

const HELP =
  'Replies go out as email from your own address, and answers appear under the post. Your other mail is left alone.';

const disconnect = () =>
  attempt(async () => {
    const message = 'The password is erased. Your conversations and newsletters stay.';
    if (
      await confirm({
        title: 'Disconnect your mailbox?',
        message,
        icon: 'mail',
        action: 'Disconnect',
        danger: true,
      })
    ) {
      await getApp().mailbox.disconnect();
    }
  });

export function MailboxSection({ onConnected }) {
  const query = useMailAccount();
  const [isChanging, setChanging] = useState(false);

  function connected() {
    setChanging(false);
    toast('Mailbox connected');
    onConnected?.();
  }

  return (
    <Card title="Mailbox" help={HELP}>
      <Loaded query={query}>
        {(account) => {
          const showsForm = isChanging || account?.status !== 'connected';
          return (
            <>
              {account?.status === 'needsSignIn' && (
                <ErrorText>{account.refusal ?? 'Enter your password on this device.'}</ErrorText>
              )}
              {showsForm ? (
                <MailboxForm
                  key={account?.details.address}
                  mailbox={account?.details}
                  onConnected={connected}
                />
              ) : (
                <>
                  <Text strong>Connected as {account.details.address}</Text>
                  <CheckMail label="Check mail" />
                </>
              )}
              {account ? (
                <Cluster>
                  {account.status === 'connected' && (
                    <Button
                      look="outlined"
                      label={isChanging ? 'Cancel' : 'Change'}
                      hint={isChanging ? 'Cancel' : 'Change mailbox'}
                      onPress={() => setChanging(!isChanging)}
                    />
                  )}
                  <Button
                    look="outlined"
                    danger
                    label="Disconnect"
                    hint="Disconnect mailbox"
                    onPress={disconnect}
                  />
                </Cluster>
              ) : (
                <MailAppChoice onChosen={onConnected} />
              )}
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}

function MailAppChoice({ onChosen }) {
  const isChosen = useSetting('replyByMailApp');
  const toggle = () =>
    attempt(async () => {
      await changeSettings({ replyByMailApp: !isChosen });
      if (!isChosen) onChosen?.();
    });
  return (
    <>
      <Button
        look="outlined"
        label={isChosen ? 'Stop using my mail app' : 'Use my mail app'}
        onPress={toggle}
      />
      <Text type="small" color="quiet">
        {isChosen
          ? 'Replies open in your mail app, and answers arrive there.'
          : 'For Outlook, Proton and others that allow no password sign-in. Answers then arrive in that app.'}
      </Text>
    </>
  );
}

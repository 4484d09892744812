import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Footer } from '../../../components/layout/Screen';
import { SuspensionFooter } from '../../../components/SuspensionNotice';
import { FieldCaption } from '../../../components/ui/FieldCaption';
import { IconButton } from '../../../components/ui/IconButton';
import { IconLine } from '../../../components/ui/IconLine';
import { Row } from '../../../components/ui/Stack';
import { MAX_CONVERSATION_MESSAGE_LENGTH } from '../../../constants/requests';
import { MIN_TOUCH_SIZE, RADII, SPACING, TEXT_VARIANTS } from '../../../constants/theme';
import { useMessageDraft, useOutboxMessages } from '../../../hooks/useConversation';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import { createThemedStyles, useKeyboardAppearance, useTheme } from '../../../hooks/useTheme';

/** Owns the draft, so that a keystroke does not re-render the message list. */
function MessageForm({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboardAppearance = useKeyboardAppearance();
  const { colors } = useTheme();
  const { draft, changeDraft, sendDraft } = useMessageDraft(requestId);
  const hasFailedMessage = useOutboxMessages().some(
    (message) => message.requestId === requestId && !message.isSending,
  );
  const text = draft.trim();
  const isTooLong = text.length > MAX_CONVERSATION_MESSAGE_LENGTH;
  const label = t('conversation.placeholder');

  return (
    <Footer>
      {hasFailedMessage && text !== '' && (
        <IconLine icon="information-circle-outline" text={t('conversation.sendsFailedFirst')} />
      )}
      <Row style={styles.row}>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          keyboardAppearance={keyboardAppearance}
          value={draft}
          onChangeText={changeDraft}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('conversation.send')}
          disabled={text === '' || isTooLong}
          onPress={sendDraft}
        />
      </Row>
      {isTooLong && (
        <FieldCaption
          fieldLabel={label}
          error={t('common.tooLong', { max: MAX_CONVERSATION_MESSAGE_LENGTH })}
        />
      )}
    </Footer>
  );
}

/** A suspension moves unsent messages into the draft, which the form reads only when it mounts. */
export function Composer({ requestId }: { requestId: string }): ReactElement {
  return useIsSuspended() ? <SuspensionFooter /> : <MessageForm requestId={requestId} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));

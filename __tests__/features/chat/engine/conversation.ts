import {
  createChatEngine,
  createConversationState,
  conversationStateSchema,
} from '../../../../src/features/chat/engine';

const TUESDAY_AFTERNOON = new Date(2027, 0, 5, 15);

let now = TUESDAY_AFTERNOON;
const engine = createChatEngine({ getNow: () => now, getRandom: () => 0 });

/** Starts a thread whose state goes through JSON between turns, as if stored. */
export function startConversation(initialState = createConversationState()) {
  let state = initialState;
  now = TUESDAY_AFTERNOON;
  return {
    getState: () => state,
    setNow: date => {
      now = date;
    },
    /** Sends each of `texts` and returns the last reply. */
    async sendMessages(...texts) {
      let result;
      for (const text of texts) {
        result = await engine.createReply(text, state);
        state = conversationStateSchema.parse(
          JSON.parse(JSON.stringify(result.state)),
        );
      }
      return result.reply;
    },
  };
}

export function getLastReply(...texts) {
  return startConversation().sendMessages(...texts);
}

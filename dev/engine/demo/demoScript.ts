/** The scripted replies of one language. */
export interface DemoScript {
  /** The first topic whose pattern matches the user's message supplies the reply. */
  topics: {pattern: RegExp; replies: string[]}[];
  /** Replies to a first message that matches no topic. */
  openingReplies: string[];
  /** Replies to a later message that matches no topic. */
  followUpReplies: string[];
}

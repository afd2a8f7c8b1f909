import type { Chrono } from 'chrono-node/en';

export type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** One language's task phrasing. Patterns match folded text unless their comment says otherwise. */
export interface Grammar {
  readonly language: string;
  readonly dateParser: Chrono;
  /** A label that declares a task: "Action:". */
  readonly taskLabel: RegExp;
  /** The author as the subject: "I". */
  readonly firstPerson: RegExp;
  /** The words between the owner and the action: "will", "needs to". */
  readonly auxiliary: RegExp;
  /** The start of an action after an auxiliary. */
  readonly action: RegExp;
  /** The start of a negation or a state: "not", "be away". */
  readonly nonAction: RegExp;
  /** Thanks, a welcome or reported speech around a mention, which then assigns nothing. */
  readonly remark: RegExp;
  /** Rules on unfolded text that give the infinitive of a verb with a pronoun: "s'occupe de". */
  readonly pronominalVerbRules: readonly RewriteRule[];
  /** For languages whose future tense has no auxiliary. Both fields match unfolded text. */
  readonly futureTense?: {
    /** Text that only this language contains; required when the locale has another language. */
    readonly languageEvidence: RegExp;
    /** The first matching rule applies. `$&` keeps a verb whose infinitive is uncertain. */
    readonly infinitiveRules: readonly RewriteRule[];
  };
  /** Words that introduce a deadline: "by", "due". Has the global flag. */
  readonly deadlineMarker: RegExp;
  /** A word that needs the phrase after it, so a title cannot end with it: "to", "the", "is". */
  readonly danglingWord: RegExp;
  /** The start of a subordinate clause, to which a later date may belong: "whether". */
  readonly subordinator: RegExp;
  /** A phrase that `dateParser` accepts but that is a duration or in the past: "for 2 weeks". */
  readonly nonDeadline: RegExp;
  /** Applied in order, to turn phrases that `dateParser` lacks into ones that it accepts. */
  readonly dateRewrites: readonly RewriteRule[];
  readonly endOfWeek: RegExp;
  /** Group 1 is the month's name, absent for the current month. */
  readonly endOfMonth: RegExp;
  /** Group 1 is the day number of a date without a month: "the 20th". */
  readonly dayOfMonth: RegExp;
}

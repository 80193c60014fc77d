AllCops:
  TargetRubyVersion: 3.1
  NewCops: disable
  SuggestExtensions: false

# Only layout is rewritten: a lint offense needs its author's decision.
Lint:
  AutoCorrect: false

Layout/EndOfLine:
  EnforcedStyle: lf

# sourceRules.ts reports long lines; RuboCop would wrap them badly.
Layout/LineLength:
  Enabled: false

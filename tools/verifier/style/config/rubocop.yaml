AllCops:
  TargetRubyVersion: 3.1
  NewCops: disable
  SuggestExtensions: false

# Only layout is rewritten: a lint offense needs its author's decision.
Lint:
  AutoCorrect: false

# Numerical methods test for an exact zero on purpose.
Lint/FloatComparison:
  Enabled: false

# `size`, `count` and `min` are the usual names of a tree node's fields.
Lint/StructNewOverride:
  Enabled: false

Layout/EndOfLine:
  EnforcedStyle: lf

# sourceRules.ts reports long lines; RuboCop would wrap them badly.
Layout/LineLength:
  Enabled: false

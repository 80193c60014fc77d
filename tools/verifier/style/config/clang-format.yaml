BasedOnStyle: LLVM
ColumnLimit: 80
IndentWidth: 4
LineEnding: LF
InsertNewlineAtEOF: true
AllowShortFunctionsOnASingleLine: Empty
BreakStringLiterals: false
IndentCaseLabels: true
---
Language: C
---
Language: Cpp
AccessModifierOffset: -4
AllowShortFunctionsOnASingleLine: Inline
BreakTemplateDeclarations: Yes
PointerAlignment: Left
---
Language: CSharp
AllowShortEnumsOnASingleLine: false
BreakBeforeBraces: Custom
BraceWrapping:
  AfterCaseLabel: true
  AfterClass: true
  AfterControlStatement: Always
  AfterEnum: true
  AfterFunction: true
  AfterNamespace: true
  AfterStruct: true
  BeforeCatch: true
  BeforeElse: true
PointerAlignment: Left
---
Language: Java
AllowShortCaseExpressionOnASingleLine: true
BreakBeforeBinaryOperators: NonAssignment
SpaceAfterCStyleCast: true

// Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
// Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
// Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.
program Main;

{$mode objfpc}{$H+}

uses
  StrUtils, SysUtils;

const
  Blank = '_';
  MaxState = 99;

type
  TRule = record
    Exists: Boolean;
    NextState: Integer;
    WrittenSymbol: Char;
    Shift: Integer;
  end;
  TRules = array[0..MaxState, Char] of TRule;
  TOutcome = record
    Halted: Boolean;
    State: Integer;
    StepCount: Integer;
    Tape: string;
  end;

function RunTuringMachine(const Rules: TRules; const InputWord: string;
  StepLimit: Integer): TOutcome;
var
  Padding, Tape: string;
  Head: Integer;
  Rule: TRule;
begin
  // W t krokach głowica nie odejdzie dalej niż o t komórek.
  Padding := StringOfChar(Blank, StepLimit);
  Tape := Padding + InputWord + Padding;
  // Znaki napisu są numerowane od 1.
  Head := StepLimit + 1;
  Result.State := 0;
  Result.StepCount := 0;
  Rule := Rules[Result.State, Tape[Head]];
  while Rule.Exists and (Result.StepCount < StepLimit) do
  begin
    Tape[Head] := Rule.WrittenSymbol;
    Inc(Head, Rule.Shift);
    Result.State := Rule.NextState;
    Inc(Result.StepCount);
    Rule := Rules[Result.State, Tape[Head]];
  end;
  Result.Halted := not Rule.Exists;
  Result.Tape := TrimSet(Tape, [Blank]);
end;

// Read nie pomija białych znaków, gdy czyta wartość typu Char.
function ReadSymbol: Char;
begin
  repeat
    Read(Result);
  until (Result > ' ') or Eof;
end;

var
  Rules: TRules;
  Rule: TRule;
  Outcome: TOutcome;
  RuleCount, StepLimit, State, I: Integer;
  Symbol: Char;
  WordSuffix: string;
begin
  Rules := Default(TRules);
  Read(RuleCount, StepLimit);
  for I := 1 to RuleCount do
  begin
    Read(State);
    Symbol := ReadSymbol;
    Read(Rule.NextState);
    Rule.WrittenSymbol := ReadSymbol;
    if ReadSymbol = 'P' then
      Rule.Shift := 1
    else
      Rule.Shift := -1;
    Rule.Exists := True;
    Rules[State, Symbol] := Rule;
  end;
  Symbol := ReadSymbol;
  ReadLn(WordSuffix);

  Outcome := RunTuringMachine(Rules, Symbol + Trim(WordSuffix), StepLimit);
  WriteLn(IfThen(Outcome.Halted, 'TAK', 'NIE'));
  WriteLn(Outcome.State, ' ', Outcome.StepCount);
  WriteLn(IfThen(Outcome.Tape = '', Blank, Outcome.Tape));
end.

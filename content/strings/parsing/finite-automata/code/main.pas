// Deterministyczny automat skończony ze stanem początkowym 0.
// Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
// Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TFiniteAutomaton = record
    Alphabet: set of Char;
    Transitions: array of array[Char] of Integer;
    Accepting: array of Boolean;
  end;

function AcceptsWord(const Automaton: TFiniteAutomaton;
  const Symbols: string): Boolean;
var
  State: Integer = 0;
  Symbol: Char;
begin
  for Symbol in Symbols do
  begin
    // Brak przejścia działa jak wejście do stanu martwego.
    if not (Symbol in Automaton.Alphabet) then
      Exit(False);
    State := Automaton.Transitions[State][Symbol];
  end;
  Result := Automaton.Accepting[State];
end;

function ReadAutomaton: TFiniteAutomaton;
var
  StateCount, State, Flag: Integer;
  Alphabet: string;
  Symbol: Char;
begin
  ReadLn(StateCount, Alphabet);
  Alphabet := Trim(Alphabet);
  Result := Default(TFiniteAutomaton);
  for Symbol in Alphabet do
    Include(Result.Alphabet, Symbol);
  SetLength(Result.Transitions, StateCount);
  SetLength(Result.Accepting, StateCount);
  for State := 0 to StateCount - 1 do
  begin
    for Symbol in Alphabet do
      Read(Result.Transitions[State][Symbol]);
    ReadLn(Flag);
    Result.Accepting[State] := Flag = 1;
  end;
end;

var
  Automaton: TFiniteAutomaton;
  WordCount, I: Integer;
  Line: string;
begin
  Automaton := ReadAutomaton;
  ReadLn(WordCount);
  for I := 1 to WordCount do
  begin
    ReadLn(Line);
    if AcceptsWord(Automaton, Line) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.

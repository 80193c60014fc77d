// Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
// Wejście: q, a potem q par wierszy: wzorzec i tekst.
// Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  NoSymbol = #0;
  Quantifiers = ['*', '+', '?'];
  BranchEnds = [NoSymbol, '|', ')'];

type
  EPatternError = class(Exception);

  TState = record
    // Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
    Symbol: Char;
    EpsilonTargets: array of Integer;
  end;

  TFragment = record
    Start, Finish: Integer;
  end;

  TStateSet = array of Boolean;

  TThompsonNfa = class
  private
    FStates: array of TState;
    FStateCount: Integer;
    FRoot: TFragment;
    FPattern: string;
    FIndex: Integer;
    function PeekSymbol: Char;
    function AddFragment(Symbol: Char): TFragment;
    procedure AddEpsilon(Source, Target: Integer);
    procedure EmbedFragment(const Outer, Inner: TFragment);
    function ParseAtom: TFragment;
    function ParseRepetition: TFragment;
    function ParseConcatenation: TFragment;
    function ParseAlternation: TFragment;
    procedure AddClosure(var Active: TStateSet; State: Integer);
  public
    constructor Create(const Pattern: string);
    function MatchesText(const Text: string): Boolean;
  end;

function TThompsonNfa.PeekSymbol: Char;
begin
  if FIndex <= Length(FPattern) then
    Result := FPattern[FIndex]
  else
    Result := NoSymbol;
end;

function TThompsonNfa.AddFragment(Symbol: Char): TFragment;
begin
  Result.Start := FStateCount;
  Result.Finish := FStateCount + 1;
  Inc(FStateCount, 2);
  if FStateCount > Length(FStates) then
    SetLength(FStates, 2 * FStateCount);
  FStates[Result.Start].Symbol := Symbol;
  FStates[Result.Finish].Symbol := NoSymbol;
end;

procedure TThompsonNfa.AddEpsilon(Source, Target: Integer);
begin
  Insert(Target, FStates[Source].EpsilonTargets, 0);
end;

procedure TThompsonNfa.EmbedFragment(const Outer, Inner: TFragment);
begin
  AddEpsilon(Outer.Start, Inner.Start);
  AddEpsilon(Inner.Finish, Outer.Finish);
end;

function TThompsonNfa.ParseAtom: TFragment;
var
  Symbol: Char;
begin
  Symbol := PeekSymbol;
  if Symbol in Quantifiers then
    raise EPatternError.Create('quantifier without an operand');
  Inc(FIndex);
  if Symbol <> '(' then
    Exit(AddFragment(Symbol));
  Result := ParseAlternation;
  if PeekSymbol <> ')' then
    raise EPatternError.Create('unmatched "(" in pattern');
  Inc(FIndex);
end;

function TThompsonNfa.ParseRepetition: TFragment;
var
  Inner: TFragment;
  Quantifier: Char;
begin
  Inner := ParseAtom;
  Quantifier := PeekSymbol;
  if not (Quantifier in Quantifiers) then
    Exit(Inner);
  Inc(FIndex);
  Result := AddFragment(NoSymbol);
  EmbedFragment(Result, Inner);
  if Quantifier <> '?' then
    AddEpsilon(Inner.Finish, Inner.Start); // Powrót.
  if Quantifier <> '+' then
    AddEpsilon(Result.Start, Result.Finish); // Pominięcie.
end;

function TThompsonNfa.ParseConcatenation: TFragment;
var
  Part: TFragment;
begin
  if PeekSymbol in BranchEnds then
  begin
    Result := AddFragment(NoSymbol);
    AddEpsilon(Result.Start, Result.Finish);
    Exit;
  end;
  Result := ParseRepetition;
  while not (PeekSymbol in BranchEnds) do
  begin
    Part := ParseRepetition;
    AddEpsilon(Result.Finish, Part.Start);
    Result.Finish := Part.Finish;
  end;
end;

function TThompsonNfa.ParseAlternation: TFragment;
var
  Branch, Outer: TFragment;
begin
  Result := ParseConcatenation;
  while PeekSymbol = '|' do
  begin
    Inc(FIndex);
    Branch := ParseConcatenation;
    Outer := AddFragment(NoSymbol);
    EmbedFragment(Outer, Result);
    EmbedFragment(Outer, Branch);
    Result := Outer;
  end;
end;

constructor TThompsonNfa.Create(const Pattern: string);
begin
  inherited Create;
  FPattern := Pattern;
  FIndex := 1;
  FRoot := ParseAlternation;
  if FIndex <= Length(Pattern) then
    raise EPatternError.Create('unmatched ")" in pattern');
end;

procedure TThompsonNfa.AddClosure(var Active: TStateSet; State: Integer);
var
  Target: Integer;
begin
  // Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
  if Active[State] then
    Exit;
  Active[State] := True;
  for Target in FStates[State].EpsilonTargets do
    AddClosure(Active, Target);
end;

function TThompsonNfa.MatchesText(const Text: string): Boolean;
var
  Active: TStateSet = nil;
  NextActive: TStateSet;
  State: Integer;
  Symbol: Char;
begin
  SetLength(Active, FStateCount);
  AddClosure(Active, FRoot.Start);
  for Symbol in Text do
  begin
    NextActive := nil;
    SetLength(NextActive, FStateCount);
    for State := 0 to FStateCount - 1 do
      if Active[State] and (FStates[State].Symbol in [Symbol, '.']) then
        AddClosure(NextActive, State + 1);
    Active := NextActive;
  end;
  Result := Active[FRoot.Finish];
end;

function GetAnswer(const Pattern, Text: string): string;
var
  Nfa: TThompsonNfa;
begin
  try
    Nfa := TThompsonNfa.Create(Pattern);
  except
    on EPatternError do
      Exit('BRAK');
  end;
  Result := BoolToStr(Nfa.MatchesText(Text), 'TAK', 'NIE');
  Nfa.Free;
end;

var
  QueryCount, I: Integer;
  Pattern, Line: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Pattern);
    ReadLn(Line);
    WriteLn(GetAnswer(Pattern, Line));
  end;
end.

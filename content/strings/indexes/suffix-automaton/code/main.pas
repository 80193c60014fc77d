// Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections;

type
  TState = class
    Next: array['a'..'z'] of TState;
    Link: TState;
    // Długość najdłuższego podsłowa w tym stanie.
    Length: Integer;
    OccurrenceCount: Integer;
  end;

  TStateList = specialize TObjectList<TState>;
  TStateArray = array of TState;

  TSuffixAutomaton = class
  private
    // Lista jest właścicielem stanów i zwalnia je razem ze sobą.
    FStates: TStateList;
    FRoot: TState;
    function AddState(Length: Integer): TState;
    function SplitState(P: TState; Letter: Char): TState;
    function AppendLetter(Last: TState; Letter: Char): TState;
  public
    constructor Create(const T: string);
    destructor Destroy; override;
    function CountSubstrings: Int64;
    function CountOccurrences(const Pattern: string): Integer;
  end;

function TSuffixAutomaton.AddState(Length: Integer): TState;
begin
  Result := TState.Create;
  Result.Length := Length;
  FStates.Add(Result);
end;

// Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa.
function TSuffixAutomaton.SplitState(P: TState; Letter: Char): TState;
var
  Q, Clone: TState;
begin
  Q := P.Next[Letter];
  if Q.Length = P.Length + 1 then
    Exit(Q);
  Clone := AddState(P.Length + 1);
  Clone.Next := Q.Next;
  Clone.Link := Q.Link;
  Q.Link := Clone;
  while (P <> nil) and (P.Next[Letter] = Q) do
  begin
    P.Next[Letter] := Clone;
    P := P.Link;
  end;
  Result := Clone;
end;

function TSuffixAutomaton.AppendLetter(Last: TState; Letter: Char): TState;
var
  P: TState;
begin
  Result := AddState(Last.Length + 1);
  Result.OccurrenceCount := 1;
  P := Last;
  while (P <> nil) and (P.Next[Letter] = nil) do
  begin
    P.Next[Letter] := Result;
    P := P.Link;
  end;
  if P = nil then
    Result.Link := FRoot
  else
    Result.Link := SplitState(P, Letter);
end;

// Sortujemy przez zliczanie, bo biblioteczne Sort działa w czasie
// kwadratowym, gdy tekst składa się z dwóch długich serii liter.
function SortByLength(States: TStateList; MaxLength: Integer): TStateArray;
var
  Counts: array of Integer = nil;
  State: TState;
  I: Integer;
begin
  SetLength(Counts, MaxLength + 1);
  for State in States do
    Inc(Counts[State.Length]);
  for I := 1 to MaxLength do
    Inc(Counts[I], Counts[I - 1]);
  Result := nil;
  SetLength(Result, States.Count);
  for State in States do
  begin
    Dec(Counts[State.Length]);
    Result[Counts[State.Length]] := State;
  end;
end;

constructor TSuffixAutomaton.Create(const T: string);
var
  SortedStates: TStateArray;
  Last, State: TState;
  Letter: Char;
  I: Integer;
begin
  FStates := TStateList.Create;
  FRoot := AddState(0);
  Last := FRoot;
  for Letter in T do
    Last := AppendLetter(Last, Letter);
  // Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
  SortedStates := SortByLength(FStates, Last.Length);
  for I := High(SortedStates) downto 1 do
  begin
    State := SortedStates[I];
    Inc(State.Link.OccurrenceCount, State.OccurrenceCount);
  end;
end;

destructor TSuffixAutomaton.Destroy;
begin
  FStates.Free;
  inherited Destroy;
end;

function TSuffixAutomaton.CountSubstrings: Int64;
var
  State: TState;
  I: Integer;
begin
  Result := 0;
  for I := 1 to FStates.Count - 1 do
  begin
    State := FStates[I];
    Inc(Result, State.Length - State.Link.Length);
  end;
end;

function TSuffixAutomaton.CountOccurrences(const Pattern: string): Integer;
var
  State: TState;
  Letter: Char;
begin
  State := FRoot;
  for Letter in Pattern do
  begin
    State := State.Next[Letter];
    if State = nil then
      Exit(0);
  end;
  Result := State.OccurrenceCount;
end;

var
  Automaton: TSuffixAutomaton;
  Line: string;
  Q, I: Integer;
begin
  ReadLn(Line);
  Automaton := TSuffixAutomaton.Create(Line);
  WriteLn(Automaton.CountSubstrings);
  ReadLn(Q);
  for I := 1 to Q do
  begin
    ReadLn(Line);
    WriteLn(Automaton.CountOccurrences(Line));
  end;
  Automaton.Free;
end.

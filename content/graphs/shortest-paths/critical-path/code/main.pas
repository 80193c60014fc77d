// Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
// Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
// Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  None = -1;

type
  TVertices = array of Integer;
  TGraph = array of TVertices;
  TTimes = array of Int64;
  TSchedule = record
    TotalTime: Int64;
    Earliest, Slacks: TTimes;
    Path: TVertices;
  end;

// Gdy graf ma cykl, wynik nie zawiera wszystkich wierzchołków.
function SortTopologically(const Graph: TGraph): TVertices;
var
  InDegrees: array of Integer = nil;
  Order: TVertices = nil;
  Count, I, U, V: Integer;
begin
  SetLength(InDegrees, Length(Graph));
  for U := 0 to High(Graph) do
    for V in Graph[U] do
      Inc(InDegrees[V]);
  SetLength(Order, Length(Graph));
  Count := 0;
  for V := 0 to High(Graph) do
    if InDegrees[V] = 0 then
    begin
      Order[Count] := V;
      Inc(Count);
    end;
  I := 0;
  while I < Count do
  begin
    for V in Graph[Order[I]] do
    begin
      Dec(InDegrees[V]);
      if InDegrees[V] = 0 then
      begin
        Order[Count] := V;
        Inc(Count);
      end;
    end;
    Inc(I);
  end;
  Result := Copy(Order, 0, Count);
end;

// Zwraca False, gdy zależności tworzą cykl.
function FindCriticalPath(const Graph: TGraph; const Durations: TTimes;
  out Schedule: TSchedule): Boolean;
var
  Order: TVertices;
  NextTask: TVertices = nil;
  Latest: TTimes = nil;
  Finish, Deadline: Int64;
  N, I, U, V: Integer;
begin
  N := Length(Graph);
  Schedule := Default(TSchedule);
  Order := SortTopologically(Graph);
  if Length(Order) < N then
    Exit(False);

  // W przód: zadanie czeka na ostatni ze swoich poprzedników.
  SetLength(Schedule.Earliest, N);
  for U in Order do
  begin
    Finish := Schedule.Earliest[U] + Durations[U];
    Schedule.TotalTime := Max(Schedule.TotalTime, Finish);
    for V in Graph[U] do
      Schedule.Earliest[V] := Max(Schedule.Earliest[V], Finish);
  end;

  // Wstecz: zadanie musi zdążyć przed najpilniejszym następnikiem.
  SetLength(Latest, N);
  SetLength(NextTask, N);
  SetLength(Schedule.Slacks, N);
  for I := N - 1 downto 0 do
  begin
    U := Order[I];
    Deadline := Schedule.TotalTime;
    NextTask[U] := None;
    for V in Graph[U] do
      if Latest[V] < Deadline then
      begin
        Deadline := Latest[V];
        NextTask[U] := V;
      end;
    Latest[U] := Deadline - Durations[U];
    Schedule.Slacks[U] := Latest[U] - Schedule.Earliest[U];
  end;

  // Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
  V := 0;
  while Latest[V] <> 0 do
    Inc(V);
  while V <> None do
  begin
    Insert(V, Schedule.Path, Length(Schedule.Path));
    V := NextTask[V];
  end;
  Result := True;
end;

generic procedure PrintLine<T>(const Values: array of T);
var
  I: Integer;
begin
  Write(Values[0]);
  for I := 1 to High(Values) do
    Write(' ', Values[I]);
  WriteLn;
end;

var
  Graph: TGraph;
  Durations: TTimes;
  Schedule: TSchedule;
  N, M, I, U, V: Integer;
begin
  Read(N, M);
  SetLength(Durations, N);
  for V := 0 to N - 1 do
    Read(Durations[V]);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
  end;

  if FindCriticalPath(Graph, Durations, Schedule) then
  begin
    WriteLn(Schedule.TotalTime);
    specialize PrintLine<Int64>(Schedule.Earliest);
    specialize PrintLine<Int64>(Schedule.Slacks);
    specialize PrintLine<Integer>(Schedule.Path);
  end
  else
    WriteLn('BRAK');
end.

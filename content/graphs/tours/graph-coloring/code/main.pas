// Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TIntegers = array of Integer;
  TGraph = array of TIntegers;

// Każdy stopień ma swój kubełek, a w nim numery wierzchołków rosną.
function SortByDegree(const Graph: TGraph): TIntegers;
var
  Buckets: array of TIntegers;
  U, Degree, SortedCount: Integer;
begin
  Buckets := nil;
  for U := 0 to High(Graph) do
  begin
    Degree := Length(Graph[U]);
    if Degree > High(Buckets) then
      SetLength(Buckets, Degree + 1);
    Insert(U, Buckets[Degree], Length(Buckets[Degree]));
  end;
  Result := nil;
  SetLength(Result, Length(Graph));
  SortedCount := 0;
  for Degree := High(Buckets) downto 0 do
    for U in Buckets[Degree] do
    begin
      Result[SortedCount] := U;
      Inc(SortedCount);
    end;
end;

// Dla grafu z pętlą zwraca pustą tablicę.
function ColorGraph(const Graph: TGraph): TIntegers;
var
  Colors, BlockedFor: TIntegers;
  U, V, Color: Integer;
begin
  SetLength(Colors, Length(Graph)); // Zero oznacza brak koloru.
  // BlockedFor[C] = U oznacza, że któryś sąsiad U ma kolor C.
  SetLength(BlockedFor, Length(Graph) + 1);
  for Color := 0 to High(BlockedFor) do
    BlockedFor[Color] := -1;
  for U in SortByDegree(Graph) do
  begin
    for V in Graph[U] do
    begin
      if V = U then
        Exit(nil);
      BlockedFor[Colors[V]] := U;
    end;
    Color := 1;
    while BlockedFor[Color] = U do
      Inc(Color);
    Colors[U] := Color;
  end;
  Result := Colors;
end;

var
  Graph: TGraph;
  Colors: TIntegers;
  N, M, I, U, V: Integer;
begin
  Read(N, M);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
    Insert(U, Graph[V], Length(Graph[V]));
  end;

  Colors := ColorGraph(Graph);

  if Colors = nil then
    WriteLn('BRAK')
  else
  begin
    WriteLn(MaxIntValue(Colors));
    for V := 0 to N - 2 do
      Write(Colors[V], ' ');
    WriteLn(Colors[N - 1]);
  end;
end.

// Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;
  TGraph = array of TIntegers;

procedure Dfs(const Graph: TGraph; out Order, EntryTimes, ExitTimes: TIntegers);
var
  Time, VisitedCount, Root: Integer;

  procedure VisitVertex(U: Integer);
  var
    V: Integer;
  begin
    // Oznaczamy U przed pętlą, żeby nie wejść do niego ponownie po cyklu.
    Inc(Time);
    EntryTimes[U] := Time;
    Order[VisitedCount] := U;
    Inc(VisitedCount);
    for V in Graph[U] do
      if EntryTimes[V] = 0 then
        VisitVertex(V);
    Inc(Time);
    ExitTimes[U] := Time;
  end;

begin
  SetLength(Order, Length(Graph));
  // SetLength zeruje tablicę, a zero oznacza wierzchołek nieodwiedzony.
  SetLength(EntryTimes, Length(Graph));
  SetLength(ExitTimes, Length(Graph));
  Time := 0;
  VisitedCount := 0;
  for Root := 0 to High(Graph) do
    if EntryTimes[Root] = 0 then
      VisitVertex(Root);
end;

procedure PrintValues(const Values: TIntegers);
var
  I: Integer;
begin
  for I := 0 to High(Values) do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end;

var
  Graph: TGraph;
  Order, EntryTimes, ExitTimes: TIntegers;
  N, M, I, U, V: Integer;
begin
  Read(N, M);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
  end;

  Dfs(Graph, Order, EntryTimes, ExitTimes);

  PrintValues(Order);
  PrintValues(EntryTimes);
  PrintValues(ExitTimes);
end.

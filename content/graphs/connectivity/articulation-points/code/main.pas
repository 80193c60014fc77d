// Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  NoParent = -1;

type
  TIntegers = array of Integer;
  TGraph = array of TIntegers;

function FindArticulationPoints(const Graph: TGraph): TIntegers;
var
  // Nazwa Low należy do funkcji wbudowanej, stąd LowValues.
  EntryTimes, LowValues: TIntegers;
  IsArticulation: array of Boolean;
  Time, PointCount, Vertex: Integer;

  procedure VisitVertex(U, Parent: Integer);
  var
    ChildCount, V: Integer;
  begin
    Inc(Time);
    EntryTimes[U] := Time;
    LowValues[U] := Time;
    ChildCount := 0;
    for V in Graph[U] do
      if EntryTimes[V] = 0 then
      begin
        Inc(ChildCount);
        VisitVertex(V, U);
        LowValues[U] := Min(LowValues[U], LowValues[V]);
        if LowValues[V] >= EntryTimes[U] then
          // Żadna krawędź z poddrzewa V nie sięga ponad U.
          IsArticulation[U] := True;
      end
      else if V <> Parent then
        LowValues[U] := Min(LowValues[U], EntryTimes[V]);
    // Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
    if Parent = NoParent then
      IsArticulation[U] := ChildCount >= 2;
  end;

begin
  // SetLength zeruje tablicę, a zero oznacza wierzchołek nieodwiedzony.
  SetLength(EntryTimes, Length(Graph));
  SetLength(LowValues, Length(Graph));
  SetLength(IsArticulation, Length(Graph));
  Time := 0;
  for Vertex := 0 to High(Graph) do
    if EntryTimes[Vertex] = 0 then
      VisitVertex(Vertex, NoParent);

  Result := nil;
  SetLength(Result, Length(Graph));
  PointCount := 0;
  for Vertex := 0 to High(Graph) do
    if IsArticulation[Vertex] then
    begin
      Result[PointCount] := Vertex;
      Inc(PointCount);
    end;
  SetLength(Result, PointCount);
end;

var
  Graph: TGraph;
  Points: TIntegers;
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

  Points := FindArticulationPoints(Graph);

  WriteLn(Length(Points));
  for I := 0 to High(Points) do
  begin
    if I > 0 then
      Write(' ');
    Write(Points[I]);
  end;
  WriteLn;
end.

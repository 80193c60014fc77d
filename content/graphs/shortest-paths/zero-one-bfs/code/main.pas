// BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  Inf = High(Integer);

type
  TEdge = record
    Target, Weight: Integer;
  end;
  TGraph = array of array of TEdge;
  TDistances = array of Integer;
  TEntry = record
    Distance, Vertex: Integer;
  end;

function ZeroOneBfs(const Graph: TGraph; Source: Integer): TDistances;
var
  Distances: TDistances = nil;
  Queue: array of TEntry = nil;
  Entry, Candidate: TEntry;
  Edge: TEdge;
  N, V, Head, Tail: Integer;
begin
  N := Length(Graph);
  SetLength(Distances, N);
  for V := 0 to N - 1 do
    Distances[V] := Inf;
  Distances[Source] := 0;
  // Kolejka zajmuje komórki [Head, Tail). Wierzchołek trafia na każdy jej
  // koniec najwyżej raz, więc wystarczy po N komórek z obu stron.
  SetLength(Queue, 2 * N);
  Queue[N].Distance := 0;
  Queue[N].Vertex := Source;
  Head := N;
  Tail := N + 1;
  // Odległości w kolejce nie maleją i różnią się najwyżej o 1.
  while Head < Tail do
  begin
    Entry := Queue[Head];
    Inc(Head);
    // Ten wpis wyprzedziła już para z mniejszą odległością.
    if Entry.Distance > Distances[Entry.Vertex] then
      Continue;
    for Edge in Graph[Entry.Vertex] do
    begin
      Candidate.Distance := Entry.Distance + Edge.Weight;
      Candidate.Vertex := Edge.Target;
      if Candidate.Distance < Distances[Edge.Target] then
      begin
        Distances[Edge.Target] := Candidate.Distance;
        if Edge.Weight = 0 then
        begin
          Dec(Head);
          Queue[Head] := Candidate;
        end
        else
        begin
          Queue[Tail] := Candidate;
          Inc(Tail);
        end;
      end;
    end;
  end;
  Result := Distances;
end;

var
  Graph: TGraph;
  Edge: TEdge;
  Distances: TDistances;
  N, M, Source, I, U, V: Integer;
begin
  Read(N, M, Source);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, Edge.Target, Edge.Weight);
    Insert(Edge, Graph[U], Length(Graph[U]));
  end;

  Distances := ZeroOneBfs(Graph, Source);

  for V := 0 to N - 1 do
  begin
    if V > 0 then
      Write(' ');
    if Distances[V] = Inf then
      Write('INF')
    else
      Write(Distances[V]);
  end;
  WriteLn;
end.

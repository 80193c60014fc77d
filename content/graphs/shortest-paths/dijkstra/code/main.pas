// Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).
program Main;

{$mode objfpc}{$H+}

const
  Inf = High(Int64);
  None = -1;

type
  TEdge = record
    Target: Integer;
    Weight: Int64;
  end;
  TGraph = array of array of TEdge;
  TDistances = array of Int64;
  TVertices = array of Integer;
  TEntry = record
    Distance: Int64;
    Vertex: Integer;
  end;
  // Kopiec binarny z najmniejszą odległością w korzeniu.
  TMinHeap = record
    Entries: array of TEntry;
    Size: Integer;
  end;

procedure PushEntry(var Heap: TMinHeap; Distance: Int64; Vertex: Integer);
var
  I: Integer;
begin
  if Heap.Size = Length(Heap.Entries) then
    SetLength(Heap.Entries, 2 * Heap.Size + 1);
  I := Heap.Size;
  Inc(Heap.Size);
  while (I > 0) and (Heap.Entries[(I - 1) div 2].Distance > Distance) do
  begin
    Heap.Entries[I] := Heap.Entries[(I - 1) div 2];
    I := (I - 1) div 2;
  end;
  Heap.Entries[I].Distance := Distance;
  Heap.Entries[I].Vertex := Vertex;
end;

function PopEntry(var Heap: TMinHeap): TEntry;
var
  Last: TEntry;
  I, Child: Integer;
begin
  Result := Heap.Entries[0];
  Dec(Heap.Size);
  Last := Heap.Entries[Heap.Size];
  I := 0;
  while 2 * I + 1 < Heap.Size do
  begin
    Child := 2 * I + 1;
    if (Child + 1 < Heap.Size) and
      (Heap.Entries[Child + 1].Distance < Heap.Entries[Child].Distance) then
      Inc(Child);
    if Last.Distance <= Heap.Entries[Child].Distance then
      Break;
    Heap.Entries[I] := Heap.Entries[Child];
    I := Child;
  end;
  Heap.Entries[I] := Last;
end;

procedure Dijkstra(const Graph: TGraph; Source: Integer;
  out Distances: TDistances; out Previous: TVertices);
var
  Queue: TMinHeap;
  Entry: TEntry;
  Edge: TEdge;
  U, V: Integer;
  Candidate: Int64;
begin
  SetLength(Distances, Length(Graph));
  SetLength(Previous, Length(Graph));
  for V := 0 to High(Graph) do
  begin
    Distances[V] := Inf;
    Previous[V] := None;
  end;
  Queue := Default(TMinHeap);
  Distances[Source] := 0;
  PushEntry(Queue, 0, Source);
  while Queue.Size > 0 do
  begin
    Entry := PopEntry(Queue);
    U := Entry.Vertex;
    // Nieaktualny wpis: do U znaleźliśmy już krótszą ścieżkę.
    if Entry.Distance > Distances[U] then
      Continue;
    for Edge in Graph[U] do
    begin
      V := Edge.Target;
      Candidate := Entry.Distance + Edge.Weight;
      if Candidate < Distances[V] then
      begin
        Distances[V] := Candidate;
        Previous[V] := U;
        PushEntry(Queue, Candidate, V);
      end;
    end;
  end;
end;

// Cel musi być osiągalny ze źródła.
function RestorePath(const Previous: TVertices; Target: Integer): TVertices;
var
  Count, V, I: Integer;
begin
  Count := 0;
  V := Target;
  while V <> None do
  begin
    Inc(Count);
    V := Previous[V];
  end;
  Result := nil;
  SetLength(Result, Count);
  Result[Count - 1] := Target;
  for I := Count - 2 downto 0 do
    Result[I] := Previous[Result[I + 1]];
end;

var
  Graph: TGraph;
  Edge: TEdge;
  Distances: TDistances;
  Previous: TVertices;
  N, M, Source, I, U, V: Integer;
begin
  Read(N, M, Source);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, Edge.Target, Edge.Weight);
    Insert(Edge, Graph[U], Length(Graph[U]));
  end;

  Dijkstra(Graph, Source, Distances, Previous);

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
  if Distances[N - 1] = Inf then
    Write('BRAK')
  else
    for V in RestorePath(Previous, N - 1) do
    begin
      if V <> Source then
        Write(' ');
      Write(V);
    end;
  WriteLn;
end.

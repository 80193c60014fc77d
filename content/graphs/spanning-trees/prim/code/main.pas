// Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).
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
  // Zajętych jest tylko Count początkowych komórek tablicy Edges.
  TAdjacencyList = record
    Edges: array of TEdge;
    Count: Integer;
  end;
  TGraph = array of TAdjacencyList;
  TSpanningTree = record
    Parents: array of Integer;
    Costs: array of Int64;
    VertexCount: Integer;
  end;
  TEntry = record
    Cost: Int64;
    Vertex: Integer;
  end;
  // Kopiec binarny z najmniejszym kosztem w korzeniu.
  TMinHeap = record
    Entries: array of TEntry;
    Size: Integer;
  end;

procedure PushEntry(var Heap: TMinHeap; Cost: Int64; Vertex: Integer);
var
  I: Integer;
begin
  if Heap.Size = Length(Heap.Entries) then
    SetLength(Heap.Entries, 2 * Heap.Size + 1);
  I := Heap.Size;
  Inc(Heap.Size);
  while (I > 0) and (Heap.Entries[(I - 1) div 2].Cost > Cost) do
  begin
    Heap.Entries[I] := Heap.Entries[(I - 1) div 2];
    I := (I - 1) div 2;
  end;
  Heap.Entries[I].Cost := Cost;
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
      (Heap.Entries[Child + 1].Cost < Heap.Entries[Child].Cost) then
      Inc(Child);
    if Last.Cost <= Heap.Entries[Child].Cost then
      Break;
    Heap.Entries[I] := Heap.Entries[Child];
    I := Child;
  end;
  Heap.Entries[I] := Last;
end;

// Wierzchołki, których nie udało się dołączyć, mają koszt Inf.
function Prim(const Graph: TGraph; Root: Integer): TSpanningTree;
var
  InTree: array of Boolean = nil;
  Queue: TMinHeap;
  Weight: Int64;
  I, U, V: Integer;
begin
  Result := Default(TSpanningTree);
  SetLength(Result.Parents, Length(Graph));
  SetLength(Result.Costs, Length(Graph));
  SetLength(InTree, Length(Graph));
  for V := 0 to High(Graph) do
  begin
    Result.Parents[V] := None;
    Result.Costs[V] := Inf;
  end;
  Queue := Default(TMinHeap);
  Result.Costs[Root] := 0;
  PushEntry(Queue, 0, Root);
  while Queue.Size > 0 do
  begin
    U := PopEntry(Queue).Vertex;
    // Ten wierzchołek dołączyła już lżejsza krawędź.
    if InTree[U] then
      Continue;
    InTree[U] := True;
    Inc(Result.VertexCount);
    for I := 0 to Graph[U].Count - 1 do
    begin
      V := Graph[U].Edges[I].Target;
      Weight := Graph[U].Edges[I].Weight;
      // Liczy się sama waga krawędzi, a nie odległość od korzenia.
      if not InTree[V] and (Weight < Result.Costs[V]) then
      begin
        Result.Costs[V] := Weight;
        Result.Parents[V] := U;
        PushEntry(Queue, Weight, V);
      end;
    end;
  end;
end;

procedure AppendEdge(var List: TAdjacencyList; Target: Integer; Weight: Int64);
begin
  if List.Count = Length(List.Edges) then
    SetLength(List.Edges, 2 * List.Count + 1);
  List.Edges[List.Count].Target := Target;
  List.Edges[List.Count].Weight := Weight;
  Inc(List.Count);
end;

var
  Graph: TGraph;
  Tree: TSpanningTree;
  Weight, TotalWeight: Int64;
  N, M, I, U, V: Integer;
begin
  Read(N, M);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V, Weight);
    AppendEdge(Graph[U], V, Weight);
    AppendEdge(Graph[V], U, Weight);
  end;

  Tree := Prim(Graph, 0);

  if Tree.VertexCount < N then
    WriteLn('BRAK')
  else
  begin
    TotalWeight := 0;
    for Weight in Tree.Costs do
      Inc(TotalWeight, Weight);
    WriteLn(TotalWeight);
    for V := 1 to N - 1 do
      WriteLn(Tree.Parents[V], ' ', V, ' ', Tree.Costs[V]);
  end;
end.

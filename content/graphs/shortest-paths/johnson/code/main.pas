// Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.
program Main;

{$mode objfpc}{$H+}

const
  Inf = High(Int64);

type
  TEdge = record
    Target: Integer;
    Weight: Int64;
  end;
  TGraph = array of array of TEdge;
  TDistances = array of Int64;
  TMatrix = array of TDistances;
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

// Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło.
function FindPotentials(const Graph: TGraph; out H: TDistances): Boolean;
var
  Edge: TEdge;
  Pass, U: Integer;
  HasChanged: Boolean;
begin
  SetLength(H, Length(Graph));
  for Pass := 1 to Length(Graph) do
  begin
    HasChanged := False;
    for U := 0 to High(Graph) do
      for Edge in Graph[U] do
        if H[U] + Edge.Weight < H[Edge.Target] then
        begin
          H[Edge.Target] := H[U] + Edge.Weight;
          HasChanged := True;
        end;
    if not HasChanged then
      Exit(True);
  end;
  Result := False;
end;

// Nowe wagi wylicza na bieżąco z potencjałów H, bez kopiowania grafu.
procedure Dijkstra(const Graph: TGraph; const H: TDistances; Source: Integer;
  out Distances: TDistances);
var
  Queue: TMinHeap;
  Entry: TEntry;
  Edge: TEdge;
  U, V: Integer;
  Weight: Int64;
begin
  SetLength(Distances, Length(Graph));
  for V := 0 to High(Graph) do
    Distances[V] := Inf;
  Queue := Default(TMinHeap);
  Distances[Source] := 0;
  PushEntry(Queue, 0, Source);
  while Queue.Size > 0 do
  begin
    Entry := PopEntry(Queue);
    U := Entry.Vertex;
    if Entry.Distance > Distances[U] then
      Continue;
    for Edge in Graph[U] do
    begin
      V := Edge.Target;
      Weight := Edge.Weight + H[U] - H[V];
      if Entry.Distance + Weight < Distances[V] then
      begin
        Distances[V] := Entry.Distance + Weight;
        PushEntry(Queue, Distances[V], V);
      end;
    end;
  end;
end;

// Zwraca False, gdy graf ma ujemny cykl.
function Johnson(const Graph: TGraph; out Matrix: TMatrix): Boolean;
var
  H: TDistances;
  U, V: Integer;
begin
  if not FindPotentials(Graph, H) then
    Exit(False);
  SetLength(Matrix, Length(Graph));
  for U := 0 to High(Graph) do
  begin
    Dijkstra(Graph, H, U, Matrix[U]);
    // Każda ścieżka z U do V zmieniła długość o H[U] - H[V].
    for V := 0 to High(Graph) do
      if Matrix[U, V] <> Inf then
        Dec(Matrix[U, V], H[U] - H[V]);
  end;
  Result := True;
end;

procedure PrintRow(const Row: TDistances);
var
  V: Integer;
begin
  for V := 0 to High(Row) do
  begin
    if V > 0 then
      Write(' ');
    if Row[V] = Inf then
      Write('INF')
    else
      Write(Row[V]);
  end;
  WriteLn;
end;

var
  Graph: TGraph;
  Edge: TEdge;
  Matrix: TMatrix;
  N, M, I, U: Integer;
begin
  Read(N, M);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, Edge.Target, Edge.Weight);
    Insert(Edge, Graph[U], Length(Graph[U]));
  end;

  if Johnson(Graph, Matrix) then
    for U := 0 to N - 1 do
      PrintRow(Matrix[U])
  else
    WriteLn('UJEMNY CYKL');
end.

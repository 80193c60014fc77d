// Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
program Main;

{$mode objfpc}{$H+}

type
  TEdge = record
    U, V: Integer;
    Weight: Int64;
  end;
  TEdges = array of TEdge;
  TUnionFind = array of record
    Parent, Size: Integer;
  end;

function CreateSets(N: Integer): TUnionFind;
var
  V: Integer;
begin
  Result := nil;
  SetLength(Result, N);
  for V := 0 to N - 1 do
  begin
    Result[V].Parent := V;
    Result[V].Size := 1;
  end;
end;

// Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
function FindRoot(var Sets: TUnionFind; V: Integer): Integer;
begin
  if Sets[V].Parent <> V then
    Sets[V].Parent := FindRoot(Sets, Sets[V].Parent);
  Result := Sets[V].Parent;
end;

// Zwraca False, gdy U i V już były w jednym zbiorze.
function UniteSets(var Sets: TUnionFind; U, V: Integer): Boolean;
var
  A, B: Integer;
begin
  A := FindRoot(Sets, U);
  B := FindRoot(Sets, V);
  if A = B then
    Exit(False);
  if Sets[A].Size < Sets[B].Size then
  begin
    Sets[A].Parent := B;
    Inc(Sets[B].Size, Sets[A].Size);
  end
  else
  begin
    Sets[B].Parent := A;
    Inc(Sets[A].Size, Sets[B].Size);
  end;
  Result := True;
end;

// Sortuje przez scalanie fragment [L, R) tablicy Edges.
procedure SortRange(var Edges, Buffer: TEdges; L, R: Integer);
var
  Middle, I, J, K: Integer;
begin
  if R - L < 2 then
    Exit;
  Middle := (L + R) div 2;
  SortRange(Edges, Buffer, L, Middle);
  SortRange(Edges, Buffer, Middle, R);
  for K := L to R - 1 do
    Buffer[K] := Edges[K];
  I := L;
  J := Middle;
  for K := L to R - 1 do
    if (J = R) or ((I < Middle) and (Buffer[I].Weight <= Buffer[J].Weight)) then
    begin
      Edges[K] := Buffer[I];
      Inc(I);
    end
    else
    begin
      Edges[K] := Buffer[J];
      Inc(J);
    end;
end;

// Biblioteczne TArrayHelper.Sort działa w czasie kwadratowym na przykład
// dla dwóch sklejonych ciągów rosnących, dlatego sortujemy sami.
function SortByWeight(const Edges: TEdges): TEdges;
var
  Buffer: TEdges = nil;
begin
  Result := Copy(Edges);
  SetLength(Buffer, Length(Edges));
  SortRange(Result, Buffer, 0, Length(Edges));
end;

// Dla grafu niespójnego zwraca las, czyli mniej niż N - 1 krawędzi.
function Kruskal(N: Integer; const Edges: TEdges): TEdges;
var
  Sets: TUnionFind;
  Edge: TEdge;
  TreeSize: Integer;
begin
  Sets := CreateSets(N);
  Result := nil;
  SetLength(Result, N - 1);
  TreeSize := 0;
  for Edge in SortByWeight(Edges) do
    // Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
    if UniteSets(Sets, Edge.U, Edge.V) then
    begin
      Result[TreeSize] := Edge;
      Inc(TreeSize);
      if TreeSize = N - 1 then
        Break;
    end;
  SetLength(Result, TreeSize);
end;

var
  Edges, Tree: TEdges;
  Edge: TEdge;
  TotalWeight: Int64;
  N, M, I: Integer;
begin
  Read(N, M);
  SetLength(Edges, M);
  for I := 0 to M - 1 do
    Read(Edges[I].U, Edges[I].V, Edges[I].Weight);

  Tree := Kruskal(N, Edges);

  if Length(Tree) < N - 1 then
    WriteLn('BRAK')
  else
  begin
    TotalWeight := 0;
    for Edge in Tree do
      Inc(TotalWeight, Edge.Weight);
    WriteLn(TotalWeight);
    for Edge in Tree do
      WriteLn(Edge.U, ' ', Edge.V, ' ', Edge.Weight);
  end;
end.

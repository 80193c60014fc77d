// Algorytm Borůvki: minimalne drzewo rozpinające budowane fazami.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
program Main;

{$mode objfpc}{$H+}

const
  None = -1;

type
  TEdge = record
    U, V: Integer;
    Weight: Int64;
  end;
  TEdges = array of TEdge;
  TIndexes = array of Integer;
  // Zbiory rozłączne z kompresją ścieżki i łączeniem według rozmiaru.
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

// Podaje dla reprezentanta numer najlżejszej krawędzi wychodzącej z jego
// składowej albo None.
function SelectLightestEdges(const Roots: TIndexes;
  const Edges: TEdges): TIndexes;
var
  I, A, B: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Roots));
  for I := 0 to High(Result) do
    Result[I] := None;
  for I := 0 to High(Edges) do
  begin
    A := Roots[Edges[I].U];
    B := Roots[Edges[I].V];
    if A = B then
      Continue;
    // Przy remisie zostaje krawędź wcześniejsza na liście.
    if (Result[A] = None) or (Edges[I].Weight < Edges[Result[A]].Weight) then
      Result[A] := I;
    if (Result[B] = None) or (Edges[I].Weight < Edges[Result[B]].Weight) then
      Result[B] := I;
  end;
end;

// Dla grafu niespójnego zwraca las, czyli mniej niż N - 1 krawędzi.
function Boruvka(N: Integer; const Edges: TEdges): TEdges;
var
  Sets: TUnionFind;
  Roots: TIndexes = nil;
  TreeSize, PreviousSize, I, V: Integer;
begin
  Sets := CreateSets(N);
  SetLength(Roots, N);
  Result := nil;
  SetLength(Result, N - 1);
  TreeSize := 0;
  repeat
    PreviousSize := TreeSize;
    for V := 0 to N - 1 do
      Roots[V] := FindRoot(Sets, V);
    for I in SelectLightestEdges(Roots, Edges) do
      // Krawędź wybraną przez obie składowe dodajemy tylko raz.
      if (I <> None) and UniteSets(Sets, Edges[I].U, Edges[I].V) then
      begin
        Result[TreeSize] := Edges[I];
        Inc(TreeSize);
      end;
  until TreeSize = PreviousSize;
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

  Tree := Boruvka(N, Edges);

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

// Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
// Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
// Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults;

const
  InfiniteVertex = -1;

type
  TPoint = record
    X, Y: Int64;
  end;
  TPoints = array of TPoint;
  TEdge = record
    U, V: Integer;
  end;
  TEdgeSet = specialize THashSet<TEdge>;
  // Numery punktów, przeciwnie do ruchu wskazówek zegara.
  // Wierzchołek w nieskończoności stoi zawsze na końcu.
  TTriangle = array[0..2] of Integer;
  TTriangles = specialize TList<TTriangle>;
  TTriangleComparer = specialize TComparer<TTriangle>;

function CreateEdge(U, V: Integer): TEdge;
begin
  Result.U := U;
  Result.V := V;
end;

function CreateTriangle(A, B, C: Integer): TTriangle;
begin
  Result[0] := A;
  Result[1] := B;
  Result[2] := C;
end;

function ComputeCross(const A, B, C: TPoint): Int64;
begin
  Result := (B.X - A.X) * (C.Y - A.Y) - (B.Y - A.Y) * (C.X - A.X);
end;

function GetSquaredDistance(const A, B: TPoint): Int64;
begin
  Result := Sqr(A.X - B.X) + Sqr(A.Y - B.Y);
end;

function HasConflict(const Points: TPoints; const Triangle: TTriangle;
  const P: TPoint): Boolean;
var
  A, B, C: TPoint;
  PA, PB, Side: Int64;
begin
  A := Points[Triangle[0]];
  B := Points[Triangle[1]];
  PA := GetSquaredDistance(P, A);
  PB := GetSquaredDistance(P, B);
  Side := ComputeCross(P, A, B);
  if Triangle[2] = InfiniteVertex then
    // Punkt leży za krawędzią otoczki albo na niej, między końcami.
    Exit((Side > 0) or ((Side = 0) and (PA + PB < GetSquaredDistance(A, B))));
  C := Points[Triangle[2]];
  Result := PA * ComputeCross(P, B, C) + PB * ComputeCross(P, C, A) +
    GetSquaredDistance(P, C) * Side > 0;
end;

procedure InsertPoint(const Points: TPoints; var Triangles: TTriangles;
  Index: Integer);
var
  Updated: TTriangles;
  Triangle: TTriangle;
  Edges: TEdgeSet;
  Edge: TEdge;
  I: Integer;
begin
  Updated := TTriangles.Create;
  Edges := TEdgeSet.Create;
  for Triangle in Triangles do
    if not HasConflict(Points, Triangle, Points[Index]) then
      Updated.Add(Triangle)
    else
      for I := 0 to 2 do
        Edges.Add(CreateEdge(Triangle[I], Triangle[(I + 1) mod 3]));
  for Edge in Edges do
  begin
    // Krawędź brzegu wnęki występuje tylko w jednym kierunku.
    if Edges.Contains(CreateEdge(Edge.V, Edge.U)) then
      Continue;
    if Edge.U = InfiniteVertex then
      Updated.Add(CreateTriangle(Edge.V, Index, Edge.U))
    else
      Updated.Add(CreateTriangle(Index, Edge.U, Edge.V));
  end;
  Edges.Free;
  Triangles.Free;
  Triangles := Updated;
end;

// Zwróconą listę zwalnia wywołujący.
function TriangulateDelaunay(const Points: TPoints): TTriangles;
var
  Triangles: TTriangles;
  Triangle: TTriangle;
  Second, Third, I: Integer;
begin
  Result := TTriangles.Create;
  // Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
  Second := 1;
  while (Second < Length(Points)) and
    (GetSquaredDistance(Points[0], Points[Second]) = 0) do
    Inc(Second);
  Third := Second + 1;
  while (Third < Length(Points)) and
    (ComputeCross(Points[0], Points[Second], Points[Third]) = 0) do
    Inc(Third);
  if Third >= Length(Points) then
    Exit;

  Triangles := TTriangles.Create;
  Triangles.Add(CreateTriangle(0, Second, InfiniteVertex));
  Triangles.Add(CreateTriangle(Second, 0, InfiniteVertex));
  InsertPoint(Points, Triangles, Third);
  // Ponowne wstawienie punktu niczego nie zmienia.
  for I := 0 to High(Points) do
    InsertPoint(Points, Triangles, I);
  for Triangle in Triangles do
    if Triangle[2] <> InfiniteVertex then
      Result.Add(Triangle);
  Triangles.Free;
end;

function SortVertices(const Triangle: TTriangle): TTriangle;
begin
  Result := Triangle;
  specialize TArrayHelper<Integer>.Sort(Result);
end;

function CompareTriangles(constref A, B: TTriangle): Integer;
var
  I: Integer;
begin
  for I := 0 to 2 do
    if A[I] <> B[I] then
      Exit(A[I] - B[I]);
  Result := 0;
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
procedure ShuffleTriangles(Triangles: TTriangles);
var
  I: Integer;
begin
  for I := Triangles.Count - 1 downto 1 do
    Triangles.Exchange(I, Random(I + 1));
end;

var
  Points: TPoints = nil;
  Triangles: TTriangles;
  Triangle: TTriangle;
  N, I: Integer;
begin
  Read(N);
  SetLength(Points, N);
  for I := 0 to N - 1 do
    Read(Points[I].X, Points[I].Y);
  Triangles := TriangulateDelaunay(Points);
  for I := 0 to Triangles.Count - 1 do
    Triangles[I] := SortVertices(Triangles[I]);
  ShuffleTriangles(Triangles);
  Triangles.Sort(TTriangleComparer.Construct(@CompareTriangles));
  WriteLn(Triangles.Count);
  for Triangle in Triangles do
    WriteLn(Triangle[0], ' ', Triangle[1], ' ', Triangle[2]);
  Triangles.Free;
end.

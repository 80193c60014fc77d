// Drzewo k-d: znajduje najbliższy punkt zbioru na płaszczyźnie.
// Wejście: n i q, potem n punktów zbioru i q zapytań, każde jako x y.
// Wyjście: dla każdego zapytania najbliższy punkt albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  // Oś podziału: 0 to x, 1 to y.
  TAxis = 0..1;
  TPoint = array[TAxis] of Int64;
  TPoints = array of TPoint;
  TPointComparer = specialize TComparer<TPoint>;
  TPointsHelper = specialize TArrayHelper<TPoint>;
  PNode = ^TNode;
  TNode = record
    Point: TPoint;
    Axis: TAxis;
    Left, Right: PNode;
  end;

function CompareX(constref A, B: TPoint): Integer;
begin
  Result := CompareValue(A[0], B[0]);
end;

function CompareY(constref A, B: TPoint): Integer;
begin
  Result := CompareValue(A[1], B[1]);
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla punktów
// podanych w dwóch rzędach.
procedure ShufflePoints(var Points: TPoints);
var
  Saved: TPoint;
  I, J: Integer;
begin
  for I := High(Points) downto 1 do
  begin
    J := Random(I + 1);
    Saved := Points[I];
    Points[I] := Points[J];
    Points[J] := Saved;
  end;
end;

// Zmienia kolejność elementów tablicy Points.
function BuildKdTree(Points: TPoints; Axis: TAxis): PNode;
var
  N, Middle: Integer;
begin
  N := Length(Points);
  if N = 0 then
    Exit(nil);
  ShufflePoints(Points);
  if Axis = 0 then
    TPointsHelper.Sort(Points, TPointComparer.Construct(@CompareX))
  else
    TPointsHelper.Sort(Points, TPointComparer.Construct(@CompareY));
  // Podział według indeksu daje równe połowy także przy powtórzeniach.
  Middle := N div 2;
  New(Result);
  Result^.Point := Points[Middle];
  Result^.Axis := Axis;
  Result^.Left := BuildKdTree(Copy(Points, 0, Middle), 1 - Axis);
  Result^.Right :=
    BuildKdTree(Copy(Points, Middle + 1, N - Middle - 1), 1 - Axis);
end;

procedure FreeKdTree(Node: PNode);
begin
  if Node = nil then
    Exit;
  FreeKdTree(Node^.Left);
  FreeKdTree(Node^.Right);
  Dispose(Node);
end;

function GetSquaredDistance(const A, B: TPoint): Int64;
begin
  Result := Sqr(A[0] - B[0]) + Sqr(A[1] - B[1]);
end;

procedure SearchSubtree(Node: PNode; const Query: TPoint; var Best: TPoint);
var
  Offset: Int64;
  NearChild, FarChild: PNode;
begin
  if Node = nil then
    Exit;
  if GetSquaredDistance(Node^.Point, Query) <
    GetSquaredDistance(Best, Query) then
    Best := Node^.Point;
  Offset := Query[Node^.Axis] - Node^.Point[Node^.Axis];
  if Offset < 0 then
  begin
    NearChild := Node^.Left;
    FarChild := Node^.Right;
  end
  else
  begin
    NearChild := Node^.Right;
    FarChild := Node^.Left;
  end;
  SearchSubtree(NearChild, Query, Best);
  // Żaden punkt za prostą podziału nie leży bliżej niż ona sama.
  if Sqr(Offset) < GetSquaredDistance(Best, Query) then
    SearchSubtree(FarChild, Query, Best);
end;

// Drzewo nie może być puste.
function FindNearest(Root: PNode; const Query: TPoint): TPoint;
begin
  Result := Root^.Point;
  SearchSubtree(Root, Query, Result);
end;

var
  Points: TPoints = nil;
  Query, Nearest: TPoint;
  Root: PNode;
  N, Q, I: Integer;
begin
  Read(N, Q);
  SetLength(Points, N);
  for I := 0 to N - 1 do
    Read(Points[I][0], Points[I][1]);
  Root := BuildKdTree(Points, 0);
  for I := 1 to Q do
  begin
    Read(Query[0], Query[1]);
    if Root = nil then
      WriteLn('BRAK')
    else
    begin
      Nearest := FindNearest(Root, Query);
      WriteLn(Nearest[0], ' ', Nearest[1]);
    end;
  end;
  FreeKdTree(Root);
end.

// Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat największej odległości, a pod nim oba punkty.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TPoint = record
    X, Y: Int64;
  end;
  TPoints = array of TPoint;
  TPointComparer = specialize TComparer<TPoint>;
  TPointArrayHelper = specialize TArrayHelper<TPoint>;
  TChainSide = (LowerSide, UpperSide);
  TPointPair = record
    SquaredDistance: Int64;
    First, Second: TPoint;
  end;

// Podwojone pole trójkąta, dodatnie przy skręcie w lewo.
function ComputeTurn(const A, B, C: TPoint): Int64;
begin
  Result := (B.X - A.X) * (C.Y - A.Y) - (B.Y - A.Y) * (C.X - A.X);
end;

function ComparePoints(constref A, B: TPoint): Integer;
begin
  Result := CompareValue(A.X, B.X);
  if Result = 0 then
    Result := CompareValue(A.Y, B.Y);
end;

// Brzeg otoczki bez ostatniego punktu, który zaczyna drugi brzeg.
function BuildChain(const Points: TPoints; Side: TChainSide): TPoints;
var
  Point: TPoint;
  Size, I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Points));
  Size := 0;
  for I := 0 to High(Points) do
  begin
    if Side = LowerSide then
      Point := Points[I]
    else
      Point := Points[High(Points) - I];
    while (Size >= 2) and
      (ComputeTurn(Result[Size - 2], Result[Size - 1], Point) <= 0) do
      Dec(Size);
    Result[Size] := Point;
    Inc(Size);
  end;
  SetLength(Result, Size - 1);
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

function BuildHull(const Points: TPoints): TPoints;
var
  SortedPoints: TPoints;
begin
  SortedPoints := Copy(Points);
  ShufflePoints(SortedPoints);
  TPointArrayHelper.Sort(SortedPoints,
    TPointComparer.Construct(@ComparePoints));
  Result := Concat(BuildChain(SortedPoints, LowerSide),
    BuildChain(SortedPoints, UpperSide));
end;

function FindFarthestPair(const Points: TPoints): TPointPair;
var
  Hull: TPoints;
  A, B: TPoint;
  SquaredDistance: Int64;
  H, I, J: Integer;
begin
  Hull := BuildHull(Points);
  H := Length(Hull);
  Result.SquaredDistance := 0;
  Result.First := Hull[0];
  Result.Second := Hull[0];
  J := 1;
  for I := 0 to H - 1 do
  begin
    A := Hull[I];
    B := Hull[(I + 1) mod H];
    // Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
    while ComputeTurn(A, B, Hull[(J + 1) mod H]) > ComputeTurn(A, B, Hull[J]) do
      J := (J + 1) mod H;
    SquaredDistance := Sqr(Hull[J].X - A.X) + Sqr(Hull[J].Y - A.Y);
    if SquaredDistance > Result.SquaredDistance then
    begin
      Result.SquaredDistance := SquaredDistance;
      Result.First := A;
      Result.Second := Hull[J];
    end;
  end;
end;

var
  Points: TPoints;
  Pair: TPointPair;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Points, Count);
  for I := 0 to Count - 1 do
    Read(Points[I].X, Points[I].Y);

  Pair := FindFarthestPair(Points);

  WriteLn(Pair.SquaredDistance);
  WriteLn(Pair.First.X, ' ', Pair.First.Y);
  WriteLn(Pair.Second.X, ' ', Pair.Second.Y);
end.

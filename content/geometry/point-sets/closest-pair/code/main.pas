// Para najbliższych punktów metodą dziel i zwyciężaj.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.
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
  TPointPair = record
    SquaredDistance: Int64;
    First, Second: TPoint;
  end;

function CompareByX(constref A, B: TPoint): Integer;
begin
  Result := CompareValue(A.X, B.X);
end;

procedure MergeByY(const Left, Right: TPoints; var Merged: TPoints);
var
  I, J, K: Integer;
begin
  I := 0;
  J := 0;
  for K := 0 to High(Merged) do
    if (J = Length(Right)) or
      ((I < Length(Left)) and (Left[I].Y <= Right[J].Y)) then
    begin
      Merged[K] := Left[I];
      Inc(I);
    end
    else
    begin
      Merged[K] := Right[J];
      Inc(J);
    end;
end;

function SelectStrip(const Points: TPoints;
  MiddleX, SquaredDistance: Int64): TPoints;
var
  Point: TPoint;
  Size: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Points));
  Size := 0;
  for Point in Points do
    if Sqr(Point.X - MiddleX) < SquaredDistance then
    begin
      Result[Size] := Point;
      Inc(Size);
    end;
  SetLength(Result, Size);
end;

procedure ScanStrip(const Strip: TPoints; var Best: TPointPair);
var
  I, J: Integer;
  DX, DY: Int64;
begin
  for I := 0 to High(Strip) do
    // Ta pętla zmierzy najwyżej siedem odległości.
    for J := I + 1 to High(Strip) do
    begin
      DX := Strip[J].X - Strip[I].X;
      DY := Strip[J].Y - Strip[I].Y;
      if Sqr(DY) >= Best.SquaredDistance then
        Break;
      if Sqr(DX) + Sqr(DY) < Best.SquaredDistance then
      begin
        Best.SquaredDistance := Sqr(DX) + Sqr(DY);
        Best.First := Strip[I];
        Best.Second := Strip[J];
      end;
    end;
end;

// Dostaje punkty ułożone według X, a zostawia ułożone według Y.
function SearchHalves(var Points: TPoints): TPointPair;
var
  Left, Right: TPoints;
  RightPair: TPointPair;
  Middle: Integer;
  MiddleX: Int64;
begin
  if Length(Points) = 1 then
  begin
    Result := Default(TPointPair);
    Result.SquaredDistance := High(Int64);
    Exit;
  end;
  Middle := Length(Points) div 2;
  MiddleX := Points[Middle].X;
  Left := Copy(Points, 0, Middle);
  Right := Copy(Points, Middle, Length(Points) - Middle);
  Result := SearchHalves(Left);
  RightPair := SearchHalves(Right);
  if RightPair.SquaredDistance < Result.SquaredDistance then
    Result := RightPair;

  MergeByY(Left, Right, Points);
  ScanStrip(SelectStrip(Points, MiddleX, Result.SquaredDistance), Result);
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

function FindClosestPair(const Points: TPoints): TPointPair;
var
  SortedByX: TPoints;
begin
  SortedByX := Copy(Points);
  ShufflePoints(SortedByX);
  TPointArrayHelper.Sort(SortedByX, TPointComparer.Construct(@CompareByX));
  Result := SearchHalves(SortedByX);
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

  Pair := FindClosestPair(Points);

  WriteLn(Pair.SquaredDistance);
  WriteLn(Pair.First.X, ' ', Pair.First.Y);
  WriteLn(Pair.Second.X, ' ', Pair.Second.Y);
end.

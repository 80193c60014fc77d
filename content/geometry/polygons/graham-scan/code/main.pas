// Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = record
    X, Y: Int64;
  end;
  TPoints = array of TPoint;

// Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe.
function ComputeTurn(const A, B, C: TPoint): Int64;
begin
  Result := (B.X - A.X) * (C.Y - A.Y) - (B.Y - A.Y) * (C.X - A.X);
end;

function ComputeSquaredDistance(const A, B: TPoint): Int64;
begin
  Result := Sqr(B.X - A.X) + Sqr(B.Y - A.Y);
end;

function IsBefore(const Pivot, A, B: TPoint): Boolean;
var
  Turn: Int64;
begin
  Turn := ComputeTurn(Pivot, A, B);
  if Turn <> 0 then
    Exit(Turn > 0);
  // Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
  Result := ComputeSquaredDistance(Pivot, A) < ComputeSquaredDistance(Pivot, B);
end;

// Sortujemy przez scalanie, bo biblioteczne TArrayHelper.Sort działa w czasie
// kwadratowym na przykład dla dwóch sklejonych ciągów rosnących.
function SortByAngle(const Pivot: TPoint; const Points: TPoints): TPoints;
var
  Left, Right: TPoints;
  Middle, I, J, K: Integer;
begin
  Result := Copy(Points);
  if Length(Points) < 2 then
    Exit;
  Middle := Length(Points) div 2;
  Left := SortByAngle(Pivot, Copy(Points, 0, Middle));
  Right := SortByAngle(Pivot, Copy(Points, Middle, Length(Points) - Middle));
  I := 0;
  J := 0;
  for K := 0 to High(Result) do
    if (J = Length(Right)) or
      ((I < Length(Left)) and IsBefore(Pivot, Left[I], Right[J])) then
    begin
      Result[K] := Left[I];
      Inc(I);
    end
    else
    begin
      Result[K] := Right[J];
      Inc(J);
    end;
end;

function FindLowest(const Points: TPoints): TPoint;
var
  Point: TPoint;
begin
  Result := Points[0];
  for Point in Points do
    if (Point.Y < Result.Y) or
      ((Point.Y = Result.Y) and (Point.X < Result.X)) then
      Result := Point;
end;

function GrahamScan(const Points: TPoints): TPoints;
var
  SortedPoints: TPoints;
  Pivot, Point: TPoint;
  Size: Integer;
begin
  Pivot := FindLowest(Points);
  SortedPoints := SortByAngle(Pivot, Points);

  // Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
  Result := nil;
  SetLength(Result, Length(Points));
  Result[0] := Pivot;
  Size := 1;
  for Point in SortedPoints do
    if (Point.X <> Pivot.X) or (Point.Y <> Pivot.Y) then
    begin
      while (Size >= 2) and
        (ComputeTurn(Result[Size - 2], Result[Size - 1], Point) <= 0) do
        Dec(Size);
      Result[Size] := Point;
      Inc(Size);
    end;
  SetLength(Result, Size);
end;

var
  Points, Hull: TPoints;
  Vertex: TPoint;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Points, Count);
  for I := 0 to Count - 1 do
    Read(Points[I].X, Points[I].Y);

  Hull := GrahamScan(Points);

  WriteLn(Length(Hull));
  for Vertex in Hull do
    WriteLn(Vertex.X, ' ', Vertex.Y);
end.

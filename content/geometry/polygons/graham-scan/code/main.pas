// Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TPoint = record
    X, Y: Int64;
  end;
  TPoints = array of TPoint;
  TPointArrayHelper = specialize TArrayHelper<TPoint>;
  IPointComparer = specialize IComparer<TPoint>;

  TAngleComparer = class(TInterfacedObject, IPointComparer)
  private
    FPivot: TPoint;
  public
    constructor Create(const Pivot: TPoint);
    function Compare(constref A, B: TPoint): Integer;
  end;

// Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe.
function ComputeTurn(const A, B, C: TPoint): Int64;
begin
  Result := (B.X - A.X) * (C.Y - A.Y) - (B.Y - A.Y) * (C.X - A.X);
end;

function ComputeSquaredDistance(const A, B: TPoint): Int64;
begin
  Result := Sqr(B.X - A.X) + Sqr(B.Y - A.Y);
end;

constructor TAngleComparer.Create(const Pivot: TPoint);
begin
  inherited Create;
  FPivot := Pivot;
end;

function TAngleComparer.Compare(constref A, B: TPoint): Integer;
begin
  Result := -Sign(ComputeTurn(FPivot, A, B));
  // Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
  if Result = 0 then
    Result := CompareValue(ComputeSquaredDistance(FPivot, A),
      ComputeSquaredDistance(FPivot, B));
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
  Comparer: IPointComparer;
  Pivot, Point: TPoint;
  Size: Integer;
begin
  Pivot := FindLowest(Points);
  Comparer := TAngleComparer.Create(Pivot);
  SortedPoints := Copy(Points);
  TPointArrayHelper.Sort(SortedPoints, Comparer);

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

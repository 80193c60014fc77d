// Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
// Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
// Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.
program Main;

{$mode objfpc}{$H+}

uses
  Math, Types;

type
  TPixels = array of TPoint;

function ComputeBresenhamLine(const A, B: TPoint): TPixels;
var
  Width, Height, N, M, Decision, I: Integer;
  Diagonal, Straight: TPoint;
begin
  Width := Abs(B.X - A.X);
  Height := Abs(B.Y - A.Y);
  N := Max(Width, Height);
  M := Min(Width, Height);
  Diagonal := Point(Sign(B.X - A.X), Sign(B.Y - A.Y));
  if Width >= Height then
    Straight := Point(Diagonal.X, 0)
  else
    Straight := Point(0, Diagonal.Y);

  Result := nil;
  SetLength(Result, N + 1);
  Result[0] := A;
  // Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
  Decision := 2 * M - N;
  for I := 1 to N do
    if Decision > 0 then
    begin
      Result[I] := Result[I - 1] + Diagonal;
      Inc(Decision, 2 * (M - N));
    end
    else
    begin
      Result[I] := Result[I - 1] + Straight;
      Inc(Decision, 2 * M);
    end;
end;

var
  A, B, Pixel: TPoint;
  Pixels: TPixels;
  SegmentCount, I: Integer;
begin
  Read(SegmentCount);
  for I := 1 to SegmentCount do
  begin
    Read(A.X, A.Y, B.X, B.Y);
    Pixels := ComputeBresenhamLine(A, B);
    WriteLn(Length(Pixels));
    for Pixel in Pixels do
      WriteLn(Pixel.X, ' ', Pixel.Y);
  end;
end.

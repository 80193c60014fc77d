// Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
// Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
// Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.
program Main;

{$mode objfpc}{$H+}

uses
  Types;

type
  TImage = array of string;

// Piksele numerujemy od 0, a znaki napisu od 1.
procedure SetPixel(var Image: TImage; X, Y: Integer);
begin
  if (Y >= 0) and (Y < Length(Image)) and
    (X >= 0) and (X < Length(Image[Y])) then
    Image[Y][X + 1] := '#';
end;

procedure SetMirroredPixels(var Image: TImage; Center: TPoint; DX, DY: Integer);
begin
  SetPixel(Image, Center.X + DX, Center.Y + DY);
  SetPixel(Image, Center.X - DX, Center.Y + DY);
  SetPixel(Image, Center.X + DX, Center.Y - DY);
  SetPixel(Image, Center.X - DX, Center.Y - DY);
end;

procedure DrawMidpointCircle(var Image: TImage; Center: TPoint;
  Radius: Integer);
var
  X, Y, Decision: Integer;
begin
  X := 0;
  Y := Radius;
  // Ujemna wartość oznacza, że punkt (X + 1, Y - 1/2) leży w kole.
  Decision := 1 - Radius;
  while X <= Y do
  begin
    SetMirroredPixels(Image, Center, X, Y);
    SetMirroredPixels(Image, Center, Y, X);
    // Przyrosty liczymy ze współrzędnych sprzed kroku.
    if Decision < 0 then
      Inc(Decision, 2 * X + 3)
    else
    begin
      Inc(Decision, 2 * (X - Y) + 5);
      Dec(Y);
    end;
    Inc(X);
  end;
end;

var
  Image: TImage;
  Center: TPoint;
  Width, Height, CircleCount, Radius, I: Integer;
  Row: string;
begin
  Read(Width, Height, CircleCount);
  SetLength(Image, Height);
  for I := 0 to Height - 1 do
    Image[I] := StringOfChar('.', Width);
  for I := 1 to CircleCount do
  begin
    Read(Center.X, Center.Y, Radius);
    DrawMidpointCircle(Image, Center, Radius);
  end;
  for Row in Image do
    WriteLn(Row);
end.

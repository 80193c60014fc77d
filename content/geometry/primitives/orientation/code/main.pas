// Położenie punktu względem prostej: bada znak iloczynu wektorowego.
// Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
// Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = record
    X, Y: Int64;
  end;
  TOrientation = (orLeft, orRight, orCollinear);

// Dla współrzędnych od -10^9 do 10^9 wynik mieści się w 64 bitach.
function ComputeCrossProduct(const A, B, P: TPoint): Int64;
begin
  Result := (B.X - A.X) * (P.Y - A.Y) - (B.Y - A.Y) * (P.X - A.X);
end;

// Podaje stronę, po której leży P, gdy patrzymy z A na B.
function GetOrientation(const A, B, P: TPoint): TOrientation;
var
  CrossProduct: Int64;
begin
  CrossProduct := ComputeCrossProduct(A, B, P);
  if CrossProduct > 0 then
    Result := orLeft
  else if CrossProduct < 0 then
    Result := orRight
  else
    Result := orCollinear;
end;

const
  Labels: array[TOrientation] of string = ('LEWO', 'PRAWO', 'NA PROSTEJ');

var
  A, B, P: TPoint;
  PointCount, I: Integer;
begin
  Read(A.X, A.Y, B.X, B.Y, PointCount);
  for I := 1 to PointCount do
  begin
    Read(P.X, P.Y);
    WriteLn(Labels[GetOrientation(A, B, P)]);
  end;
end.

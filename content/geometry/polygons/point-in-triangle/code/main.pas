// Punkt w trójkącie: porównuje znaki trzech iloczynów wektorowych.
// Wejście: q, trzy wierzchołki x y, a potem q badanych punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TPoint = record
    X, Y: Int64;
  end;
  TLocation = (Inside, Boundary, Outside);

// Wynik jest dodatni, gdy P leży na lewo od wektora z A do B.
function ComputeCross(const A, B, P: TPoint): Int64;
begin
  Result := (B.X - A.X) * (P.Y - A.Y) - (B.Y - A.Y) * (P.X - A.X);
end;

function IsInBoundingBox(const A, B, C, P: TPoint): Boolean;
begin
  Result := InRange(P.X, Min(A.X, Min(B.X, C.X)), Max(A.X, Max(B.X, C.X))) and
    InRange(P.Y, Min(A.Y, Min(B.Y, C.Y)), Max(A.Y, Max(B.Y, C.Y)));
end;

function LocateInTriangle(const A, B, C, P: TPoint): TLocation;
var
  D1, D2, D3: Int64;
begin
  // Bez tego testu współliniowe wierzchołki miałyby za brzeg całą prostą.
  if not IsInBoundingBox(A, B, C, P) then
    Exit(Outside);
  D1 := ComputeCross(A, B, P);
  D2 := ComputeCross(B, C, P);
  D3 := ComputeCross(C, A, P);
  // Przeciwne znaki wykluczają punkt przy obu kierunkach obiegu.
  if (Max(D1, Max(D2, D3)) > 0) and (Min(D1, Min(D2, D3)) < 0) then
    Result := Outside
  else if (D1 = 0) or (D2 = 0) or (D3 = 0) then
    Result := Boundary
  else
    Result := Inside;
end;

const
  Labels: array[TLocation] of string = ('TAK', 'BRZEG', 'NIE');

var
  A, B, C, P: TPoint;
  Q, I: Integer;
begin
  Read(Q, A.X, A.Y, B.X, B.Y, C.X, C.Y);
  for I := 1 to Q do
  begin
    Read(P.X, P.Y);
    WriteLn(Labels[LocateInTriangle(A, B, C, P)]);
  end;
end.

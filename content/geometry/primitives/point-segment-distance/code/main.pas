// Odległość punktu od odcinka i od prostej.
// Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
// Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TPoint = record
    X, Y: Int64;
  end;

function ComputeCrossProduct(const A, B, P: TPoint): Int64;
begin
  Result := (B.X - A.X) * (P.Y - A.Y) - (B.Y - A.Y) * (P.X - A.X);
end;

function ComputeDotProduct(const A, B, P: TPoint): Int64;
begin
  Result := (B.X - A.X) * (P.X - A.X) + (B.Y - A.Y) * (P.Y - A.Y);
end;

function GetDistance(const A, B: TPoint): Double;
begin
  Result := Hypot(B.X - A.X, B.Y - A.Y);
end;

// Dzieli pole równoległoboku przez podstawę. Wymaga różnych A i B.
function GetLineDistance(const A, B, P: TPoint): Double;
begin
  Result := Abs(ComputeCrossProduct(A, B, P)) / GetDistance(A, B);
end;

function GetSegmentDistance(const A, B, P: TPoint): Double;
var
  DotProduct, SquaredLength: Int64;
begin
  DotProduct := ComputeDotProduct(A, B, P);
  SquaredLength := ComputeDotProduct(A, B, B);
  // Rzut wypada w A lub przed nim. Tu trafia też odcinek o długości zero.
  if DotProduct <= 0 then
    Result := GetDistance(P, A)
  else if DotProduct >= SquaredLength then
    Result := GetDistance(P, B)
  else
    Result := GetLineDistance(A, B, P);
end;

var
  A, B, P: TPoint;
  QueryCount, I: Integer;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A.X, A.Y, B.X, B.Y, P.X, P.Y);
    Write(GetSegmentDistance(A, B, P):0:4, ' ');
    if (A.X = B.X) and (A.Y = B.Y) then
      WriteLn('BRAK')
    else
      WriteLn(GetLineDistance(A, B, P):0:4);
  end;
end.

// Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
// Wejście: q, a potem q trójek punktów A, B, P (pary x y).
// Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.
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

// Granice A i B mogą być podane w dowolnej kolejności.
function IsBetween(A, B, Value: Int64): Boolean;
begin
  Result := (Min(A, B) <= Value) and (Value <= Max(A, B));
end;

function IsOnSegment(const A, B, P: TPoint): Boolean;
begin
  if ComputeCrossProduct(A, B, P) <> 0 then
    Exit(False);
  // Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
  Result := IsBetween(A.X, B.X, P.X) and IsBetween(A.Y, B.Y, P.Y);
end;

var
  A, B, P: TPoint;
  QueryCount, I: Integer;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A.X, A.Y, B.X, B.Y, P.X, P.Y);
    if IsOnSegment(A, B, P) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.

// Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
// Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
// Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.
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

// Mnożymy same znaki, bo iloczyn wyznaczników mógłby przekroczyć 64 bity.
function HaveOppositeSigns(First, Second: Int64): Boolean;
begin
  Result := Sign(First) * Sign(Second) < 0;
end;

function IsOnSegment(const A, B, P: TPoint): Boolean;
begin
  Result := (ComputeCrossProduct(A, B, P) = 0) and
    InRange(P.X, Min(A.X, B.X), Max(A.X, B.X)) and
    InRange(P.Y, Min(A.Y, B.Y), Max(A.Y, B.Y));
end;

// Jeśli punkt wspólny istnieje, zapisuje go w X i Y oraz zwraca True.
function IntersectSegments(const A, B, C, D: TPoint; out X, Y: Double): Boolean;
var
  DetA, DetB, DetC, DetD: Int64;
  T: Double;
  Endpoints: array of TPoint;
  P: TPoint;
begin
  DetA := ComputeCrossProduct(C, D, A);
  DetB := ComputeCrossProduct(C, D, B);
  DetC := ComputeCrossProduct(A, B, C);
  DetD := ComputeCrossProduct(A, B, D);
  if HaveOppositeSigns(DetA, DetB) and HaveOppositeSigns(DetC, DetD) then
  begin
    // Wzdłuż AB wyznacznik zmienia się liniowo, a T to jego miejsce zerowe.
    T := DetA / (DetA - DetB);
    X := A.X + T * (B.X - A.X);
    Y := A.Y + T * (B.Y - A.Y);
    Exit(True);
  end;
  // Odcinki, które się nie krzyżują, mogą się jeszcze stykać lub nakładać.
  Endpoints := [A, B, C, D];
  for P in Endpoints do
    if IsOnSegment(A, B, P) and IsOnSegment(C, D, P) then
    begin
      X := P.X;
      Y := P.Y;
      Exit(True);
    end;
  Result := False;
end;

var
  A, B, C, D: TPoint;
  X, Y: Double;
  QueryCount, I: Integer;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A.X, A.Y, B.X, B.Y, C.X, C.Y, D.X, D.Y);
    if IntersectSegments(A, B, C, D, X, Y) then
      WriteLn('TAK ', X:0:4, ' ', Y:0:4)
    else
      WriteLn('NIE');
  end;
end.

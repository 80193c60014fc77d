// Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
// Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
// Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = record
    X, Y: Int64;
  end;

function IsTriangle(A, B, C: Int64): Boolean;
begin
  // Z tych trzech nierówności wynika też, że boki są dodatnie.
  Result := (A + B > C) and (A + C > B) and (B + C > A);
end;

// Wzór Herona. Boki muszą spełniać warunek trójkąta.
function ComputeAreaFromSides(A, B, C: Int64): Double;
var
  P: Double;
begin
  P := (A + B + C) / 2;
  Result := Sqrt(P * (P - A) * (P - B) * (P - C));
end;

// Dla punktów współliniowych zwraca dokładnie zero.
function ComputeAreaFromVertices(const A, B, C: TPoint): Double;
var
  CrossProduct: Int64;
begin
  CrossProduct := (B.X - A.X) * (C.Y - A.Y) - (B.Y - A.Y) * (C.X - A.X);
  Result := Abs(CrossProduct) / 2;
end;

var
  SideQueryCount, VertexQueryCount, I: Integer;
  SideA, SideB, SideC: Int64;
  A, B, C: TPoint;
  Area: Double;
begin
  Read(SideQueryCount, VertexQueryCount);
  for I := 1 to SideQueryCount do
  begin
    Read(SideA, SideB, SideC);
    if IsTriangle(SideA, SideB, SideC) then
      WriteLn(ComputeAreaFromSides(SideA, SideB, SideC):0:4)
    else
      WriteLn('BRAK');
  end;
  for I := 1 to VertexQueryCount do
  begin
    Read(A.X, A.Y, B.X, B.Y, C.X, C.Y);
    Area := ComputeAreaFromVertices(A, B, C);
    if Area > 0 then
      WriteLn(Area:0:4)
    else
      WriteLn('BRAK');
  end;
end.

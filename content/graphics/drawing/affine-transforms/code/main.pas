// Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
// Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
// Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

type
  TMatrix = array[0..2, 0..2] of Double;

  TPoint = record
    X, Y: Double;
  end;

const
  Identity: TMatrix = ((1, 0, 0), (0, 1, 0), (0, 0, 1));

function CreateTranslation(DX, DY: Double): TMatrix;
begin
  Result := Identity;
  Result[0, 2] := DX;
  Result[1, 2] := DY;
end;

function CreateScaling(ScaleX, ScaleY: Double): TMatrix;
begin
  Result := Identity;
  Result[0, 0] := ScaleX;
  Result[1, 1] := ScaleY;
end;

function CreateShear(Factor: Double): TMatrix;
begin
  Result := Identity;
  Result[0, 1] := Factor;
end;

function CreateRotation(Degrees: Double): TMatrix;
var
  Radians: Double;
begin
  Radians := DegToRad(Degrees);
  Result := Identity;
  Result[0, 0] := Cos(Radians);
  Result[0, 1] := -Sin(Radians);
  Result[1, 0] := Sin(Radians);
  Result[1, 1] := Cos(Radians);
end;

// Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej stronie.
function ComposeTransforms(const First, Second: TMatrix): TMatrix;
var
  I, J, K: Integer;
begin
  Result := Default(TMatrix);
  for I := 0 to 2 do
    for J := 0 to 2 do
      for K := 0 to 2 do
        Result[I, J] := Result[I, J] + Second[I, K] * First[K, J];
end;

function TransformPoint(const Matrix: TMatrix; P: TPoint): TPoint;
begin
  Result.X := Matrix[0, 0] * P.X + Matrix[0, 1] * P.Y + Matrix[0, 2];
  Result.Y := Matrix[1, 0] * P.X + Matrix[1, 1] * P.Y + Matrix[1, 2];
end;

function ReadTransform: TMatrix;
var
  Symbol: Char;
  First: Double;
  Second: Double = 0;
begin
  // Wczytanie znaku nie pomija odstępów ani końców wierszy.
  repeat
    Read(Symbol);
  until (Symbol > ' ') or Eof;
  Read(First);
  if Symbol in ['T', 'S'] then
    Read(Second);
  case Symbol of
    'T': Result := CreateTranslation(First, Second);
    'S': Result := CreateScaling(First, Second);
    'H': Result := CreateShear(First);
    'R': Result := CreateRotation(First);
  else
    raise EConvertError.Create('Unknown transform symbol: ' + Symbol);
  end;
end;

var
  Matrix: TMatrix;
  Point: TPoint;
  TransformCount, PointCount, I: Integer;
begin
  Read(TransformCount, PointCount);
  Matrix := Identity;
  for I := 1 to TransformCount do
    Matrix := ComposeTransforms(Matrix, ReadTransform);
  for I := 0 to 1 do
    WriteLn(Matrix[I, 0]:0:4, ' ', Matrix[I, 1]:0:4, ' ', Matrix[I, 2]:0:4);
  for I := 1 to PointCount do
  begin
    Read(Point.X, Point.Y);
    Point := TransformPoint(Matrix, Point);
    WriteLn(Point.X:0:4, ' ', Point.Y:0:4);
  end;
end.

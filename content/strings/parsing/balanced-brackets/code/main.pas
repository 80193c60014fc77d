// Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
// Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
// Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.
program Main;

{$mode objfpc}{$H+}

const
  Opening = '([{';
  Closing = ')]}';

// Tak jak Pos, zwraca pozycję liczoną od 1 albo 0, gdy błędu nie ma.
function FindBracketError(const S: string): Integer;
var
  // Pozycje nawiasów, które czekają na zamknięcie.
  Stack: array of Integer = nil;
  Size, Kind, I: Integer;
begin
  SetLength(Stack, Length(S));
  Size := 0;
  for I := 1 to Length(S) do
  begin
    Kind := Pos(S[I], Closing);
    if Pos(S[I], Opening) > 0 then
    begin
      Stack[Size] := I;
      Inc(Size);
    end
    else if Kind > 0 then
    begin
      if (Size = 0) or (S[Stack[Size - 1]] <> Opening[Kind]) then
        Exit(I);
      Dec(Size);
    end;
  end;
  if Size = 0 then
    Exit(0);
  Result := Stack[Size - 1];
end;

var
  Line: string;
  ErrorIndex: Integer;
begin
  ReadLn(Line);
  ErrorIndex := FindBracketError(Line);
  if ErrorIndex = 0 then
    WriteLn('TAK')
  else
  begin
    WriteLn('NIE');
    WriteLn(ErrorIndex - 1);
  end;
end.

' Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
' Wejście: liczba zapytań, a potem pary liczb a i m.
' Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function ModularInverse(a As Long, m As Long) As Long?
        Dim r As Long = m
        Dim s As Long = (a Mod m + m) Mod m
        Dim x As Long = 0
        Dim y As Long = 1
        ' Modulo m iloczyn a * x przystaje do r, natomiast a * y do s.
        While s <> 0
            Dim quotient As Long = r \ s
            Dim remainder As Long = r - quotient * s
            Dim coefficient As Long = x - quotient * y
            r = s
            s = remainder
            x = y
            y = coefficient
        End While
        ' W r został NWD liczb a i m.
        If r <> 1 Then
            Return Nothing
        End If
        Return If(x < 0, x + m, x)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 0 To queryCount - 1
            Dim a As Long = Long.Parse(tokens(1 + 2 * i))
            Dim m As Long = Long.Parse(tokens(2 + 2 * i))
            Dim inverse As Long? = ModularInverse(a, m)
            Console.WriteLine(If(inverse.HasValue, inverse.ToString(), "BRAK"))
        Next
    End Sub
End Module

' Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
' Wejście: q, a potem q liczb całkowitych.
' Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function IsPrime(n As Long) As Boolean
        If n < 2 Then
            Return False
        End If
        If n Mod 2 = 0 Then
            Return n = 2
        End If
        ' Liczba nieparzysta ma tylko nieparzyste dzielniki.
        Dim divisor As Long = 3
        ' Iloraz w warunku zastępuje kwadrat, który grozi przepełnieniem.
        While divisor <= n \ divisor
            If n Mod divisor = 0 Then
                Return False
            End If
            divisor += 2
        End While
        Return True
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 1 To queryCount
            Console.WriteLine(If(IsPrime(Long.Parse(tokens(i))), "TAK", "NIE"))
        Next
    End Sub
End Module

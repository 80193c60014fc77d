' Liczby doskonałe i zaprzyjaźnione: bada sumę dzielników właściwych.
' Wejście: liczba zapytań, a potem dodatnie liczby całkowite.
' Wyjście: dla każdej suma oraz TAK/NIE: czy doskonała, czy zaprzyjaźniona.
Option Strict On

Imports System

Module Program
    Function SumProperDivisors(n As Long) As Long
        If n < 2 Then
            Return 0
        End If
        ' Z pary (1, n) dzielnikiem właściwym jest tylko jedynka.
        Dim total As Long = 1
        Dim d As Long = 2
        While d * d <= n
            If n Mod d = 0 Then
                total += d
                ' Pierwiastek z n dodajemy tylko raz.
                If d * d <> n Then
                    total += n \ d
                End If
            End If
            d += 1
        End While
        Return total
    End Function

    Function IsPerfect(n As Long) As Boolean
        Return SumProperDivisors(n) = n
    End Function

    Function IsAmicable(n As Long) As Boolean
        ' Tylko m może być drugą liczbą w parze.
        Dim m As Long = SumProperDivisors(n)
        Return m <> n AndAlso SumProperDivisors(m) = n
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 1 To queryCount
            Dim n As Long = Long.Parse(tokens(i))
            Dim perfect As String = If(IsPerfect(n), "TAK", "NIE")
            Dim amicable As String = If(IsAmicable(n), "TAK", "NIE")
            Console.WriteLine($"{SumProperDivisors(n)} {perfect} {amicable}")
        Next
    End Sub
End Module

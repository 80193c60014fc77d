' Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
' Wejście: q i m, a potem q liczb.
' Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    Function ComputeMobius(n As Long) As Integer
        Dim sign As Integer = 1
        Dim p As Long = 2
        While p * p <= n
            If n Mod p = 0 Then
                n \= p
                If n Mod p = 0 Then
                    Return 0
                End If
                sign = -sign
            End If
            p += 1
        End While
        ' Czynnik pierwszy, który został w n, też zmienia znak.
        Return If(n > 1, -sign, sign)
    End Function

    Function SieveMobius(limit As Integer) As Integer()
        Dim mobius(limit) As Integer
        mobius(1) = 1
        ' Wartości dla dzielników liczby większej od 1 sumują się do zera.
        For d As Integer = 1 To limit \ 2
            For multiple As Integer = 2 * d To limit Step d
                mobius(multiple) -= mobius(d)
            Next
        Next
        Return mobius
    End Function

    Function CountCoprimePairs(mobius As Integer(), limit As Integer) As Long
        Dim pairCount As Long = 0
        For d As Integer = 1 To limit
            ' Każda para wielokrotności d wnosi do sumy mobius(d).
            Dim multipleCount As Long = limit \ d
            pairCount += mobius(d) * multipleCount * multipleCount
        Next
        Return pairCount
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim limit As Integer = Integer.Parse(tokens(1))
        Dim answers As Integer() = tokens.Skip(2).Select(
            Function(token) ComputeMobius(Long.Parse(token))).ToArray()
        Dim mobius As Integer() = SieveMobius(limit)
        Console.WriteLine(String.Join(" ", answers))
        Console.WriteLine(String.Join(" ", mobius.Skip(1)))
        Console.WriteLine(CountCoprimePairs(mobius, limit))
    End Sub
End Module

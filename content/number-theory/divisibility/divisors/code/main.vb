' Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
' Wejście: liczba całkowita n od 1 do 10^12.
' Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Function FindDivisors(n As Long) As List(Of Long)
        Dim divisors As New List(Of Long)
        Dim cofactors As New List(Of Long)
        Dim d As Long = 1
        While d * d <= n
            If n Mod d = 0 Then
                divisors.Add(d)
                ' Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
                If d * d <> n Then
                    cofactors.Add(n \ d)
                End If
            End If
            d += 1
        End While
        ' Duże dzielniki pojawiały się malejąco.
        cofactors.Reverse()
        divisors.AddRange(cofactors)
        Return divisors
    End Function

    Sub Main()
        Dim n As Long = Long.Parse(Console.In.ReadToEnd())
        Dim divisors As List(Of Long) = FindDivisors(n)
        Console.WriteLine(String.Join(" ", divisors))
        Console.WriteLine($"{divisors.Count} {divisors.Sum()}")
    End Sub
End Module

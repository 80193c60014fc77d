' Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
' Wejście: jeden wiersz znaków ASCII.
' Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.
Option Strict On

Imports System
Imports System.Linq

Module Program
    ' Zwraca długości najdłuższych palindromów dla 2n + 1 środków.
    Function ComputeManacherRadii(text As String) As Integer()
        Dim lastIndex As Integer = 2 * text.Length
        Dim t(lastIndex) As Char
        For i As Integer = 0 To lastIndex
            t(i) = If(i Mod 2 = 0, "#"c, text(i \ 2))
        Next
        Dim radii(lastIndex) As Integer
        ' Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
        Dim center As Integer = 0
        Dim boundary As Integer = 0
        For i As Integer = 0 To lastIndex
            Dim k As Integer = 0
            If i < boundary Then
                ' Odbiciu można ufać tylko do granicy.
                k = Math.Min(radii(2 * center - i), boundary - i)
            End If
            Dim maxRadius As Integer = Math.Min(i, lastIndex - i)
            While k < maxRadius AndAlso t(i - k - 1) = t(i + k + 1)
                k += 1
            End While
            radii(i) = k
            If i + k > boundary Then
                center = i
                boundary = i + k
            End If
        Next
        Return radii
    End Function

    Function FindLongestPalindrome(text As String, radii As Integer()) As String
        Dim length As Integer = radii.Max()
        Dim center As Integer = Array.IndexOf(radii, length)
        Return text.Substring((center - length) \ 2, length)
    End Function

    Function CountPalindromes(radii As Integer()) As Long
        Return radii.Sum(Function(radius) (radius + 1L) \ 2)
    End Function

    Sub Main()
        Dim text As String = If(Console.ReadLine(), "")
        Dim radii As Integer() = ComputeManacherRadii(text)
        Console.WriteLine(FindLongestPalindrome(text, radii))
        Console.WriteLine(CountPalindromes(radii))
    End Sub
End Module
